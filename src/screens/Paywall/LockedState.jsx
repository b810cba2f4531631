import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { selectUser } from '../../store';

/**
 * Says what a paid feature gives, and leads to the paywall.
 *
 * @param {object} props
 * @param {string} props.feature Selects the paywall's sentence.
 * @param {import('react').ComponentType} props.icon
 * @param {string} props.title
 * @param {string} props.body
 * @param {import('react').ReactNode} [props.children] A teaser, above the button.
 */
export function LockedState({ feature, icon, title, body, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTrialAvailable } = useSelector(selectUser);
  return (
    <HeroCard>
      <Icon glyph={icon} color="accent" size={24} />
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="secondary">{body}</Text>
      </Stack>
      {children}
      <Button
        label={t(isTrialAvailable ? 'paywall.tryFree' : 'paywall.seePlans')}
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    </HeroCard>
  );
}
