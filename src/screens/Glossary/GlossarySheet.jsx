import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

/**
 * Explains a training term.
 *
 * @param {{ navigation: object, route: { params: { term: string } } }} props
 */
export function GlossarySheet({ navigation, route }) {
  const { t } = useTranslation();
  const { term } = route.params;
  return (
    <Sheet
      eyebrow={t('glossary.eyebrow')}
      title={t(`glossary.${term}.title`)}
      onClose={navigation.goBack}
      footer={
        <Button fill variant="secondary" label={t('common.gotIt')} onPress={navigation.goBack} />
      }
    >
      <Text>{t(`glossary.${term}.body`)}</Text>
    </Sheet>
  );
}
