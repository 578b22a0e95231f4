import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/FormatProvider';
import { Action } from '../../ui/Action';
import { ActionBar } from '../../ui/ActionBar';
import { Figures } from '../../ui/Figures';
import { Glyph, type GlyphName } from '../../ui/Glyph';
import { Note } from '../../ui/Note';
import { Notice } from '../../ui/Notice';
import { GUTTER, type Tone } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { Words } from '../../ui/Words';
import { resultLines } from './resultText';
import type { SensorResult, Verdict } from './verdicts';

const LOOKS: Record<Verdict, { name: GlyphName; tone: Tone }> = {
  good: { name: 'check-circle', tone: 'green' },
  checkAgain: { name: 'alert-circle', tone: 'amber' },
  likelyFault: { name: 'close-circle', tone: 'red' },
  notPresent: { name: 'minus-circle-outline', tone: 'muted' },
  couldNotTest: { name: 'help-circle-outline', tone: 'muted' },
};

export function ResultView({ results, onRepeat }: { results: SensorResult[]; onRepeat(): void }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const totals = (['good', 'checkAgain', 'likelyFault'] as const).map((verdict) => {
    const count = results.filter((result) => result.verdict === verdict).length;
    return {
      value: format.number(count),
      label: t(`sensorCheck.verdicts.${verdict}`),
      tone: count > 0 ? LOOKS[verdict].tone : 'slate',
    };
  });
  return (
    <ScrollView>
      <Figures figures={totals} />
      {results.some(({ findings }) => findings[0]?.measure === 'allSilent') && (
        <Notice text={t('sensorCheck.sensorsOff')} />
      )}
      {results.map((result) => (
        <Tile key={result.kind} testID={`result:${result.kind}`} style={styles.result}>
          <Glyph {...LOOKS[result.verdict]} />
          <View style={styles.text}>
            <View style={styles.heading}>
              <Words look="title">{t(`sensorKinds.${result.kind}.name`)}</Words>
              <Words look="strong" tone={LOOKS[result.verdict].tone}>
                {t(`sensorCheck.verdicts.${result.verdict}`)}
              </Words>
            </View>
            <Words look="caption">{resultLines(result, format).join('\n')}</Words>
          </View>
        </Tile>
      ))}
      <Note>{t('sensorCheck.note')}</Note>
      <ActionBar>
        <Action label={t('sensorCheck.again')} onPress={onRepeat} />
      </ActionBar>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', gap: GUTTER, marginHorizontal: 4, marginTop: 3, padding: GUTTER },
  text: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
