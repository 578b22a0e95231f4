import { memo, type ReactNode } from 'react';
import { Meter } from '../ui/Meter';
import { Words } from '../ui/Words';

interface Props {
  figure: string;
  detail: string;
  share?: number;
  /** The figure is a word that stands in for a number. */
  muted?: boolean;
}

/** A card's figure, the line under it, and its meter. */
export const Headline = memo(function Headline({ figure, detail, share, muted }: Props): ReactNode {
  return (
    <>
      <Words look={muted ? 'strong' : 'figure'} tone={muted ? 'muted' : 'accent'}>
        {figure}
      </Words>
      <Words look="caption">{detail}</Words>
      {share !== undefined && <Meter share={share} />}
    </>
  );
});
