import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';

/**
 * The switch that gives and withdraws the consent.
 *
 * @param {{ isOn: boolean, hint: string, isDisabled?: boolean, onToggle: () => void }} props
 */
export function SwitchCard({ isOn, hint, isDisabled, onToggle }) {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <SwitchRow
        title={t('recovery.switch.label')}
        subtitle={hint}
        value={isOn}
        isDisabled={isDisabled}
        onChange={() => onToggle()}
      />
    </Card>
  );
}
