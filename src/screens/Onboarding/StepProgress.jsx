import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Stack';
import { createStylesHook } from '../../theme';

/** @param {{ stepIndex: number, stepCount: number }} props */
export function StepProgress({ stepIndex, stepCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      gap="xs"
      fill
    >
      {Array.from({ length: stepCount }, (_unused, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.track },
  reached: { backgroundColor: colors.accent },
}));
