import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow';
import { selectRecoveryConsentId } from '../../store';

/** The menu row that opens Recovery. */
export function RecoveryRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useSelector(selectRecoveryConsentId) !== null;
  return (
    <ListRow
      icon={HeartPulse}
      title={t('recovery.title')}
      subtitle={t(isEnabled ? 'recovery.hintOn' : 'recovery.hintOff')}
      onPress={() => navigation.navigate('Recovery')}
    />
  );
}
