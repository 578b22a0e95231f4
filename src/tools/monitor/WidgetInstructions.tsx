import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '../../i18n/FormatProvider';
import { Heading } from '../../ui/Heading';
import { ListRow } from '../../ui/ListRow';
import { Note } from '../../ui/Note';
import { WidgetPreview } from './WidgetPreview';

export function WidgetInstructions(): ReactNode {
  const { t } = useFormat();
  return (
    <ScrollView>
      <WidgetPreview />
      <Heading>{t('widgets.instructions')}</Heading>
      <ListRow icon="numeric-1-circle" title={t('widgets.step1')} />
      <ListRow icon="numeric-2-circle" title={t('widgets.step2')} />
      <ListRow icon="numeric-3-circle" title={t('widgets.step3')} />
      <Note>{t('widgets.note')}</Note>
    </ScrollView>
  );
}
