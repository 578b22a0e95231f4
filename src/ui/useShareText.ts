import { useFormat } from '../i18n/FormatProvider';
import { useRuntime } from '../runtime';
import { useAttempt } from './useAttempt';

/** Shares lines as a text file. `name` is one of the app's own words, never outside text. */
export function useShareText(): (name: string, title: string, lines: string[]) => void {
  const { t } = useFormat();
  const { sharing } = useRuntime();
  const attempt = useAttempt();
  return (name, title, lines) => {
    const text = [`Glassback: ${title}`, ...lines.map((line) => line.replace(/[\r\n]+/g, ' ')), ''].join(
      '\n',
    );
    void attempt(t('shareFailed'), () => sharing.shareText(`glassback-${name}.txt`, text));
  };
}
