import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Eyebrow } from './Eyebrow';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * The first lines of a session's or a race's hero card.
 *
 * @param {object} props
 * @param {string} props.eyebrow
 * @param {string} props.tint Colour of the eyebrow.
 * @param {string} props.title
 * @param {string} [props.titleVariant]
 * @param {string | null} [props.subtitle]
 * @param {() => void} [props.onOpen] Makes the heading a link to the session.
 */
export function HeroHeading({ eyebrow, tint, title, titleVariant = 'headline', subtitle, onOpen }) {
  const { t } = useTranslation();
  const heading = (
    <Row gap="sm">
      <Stack gap="xs" fill>
        <Eyebrow label={eyebrow} tint={tint} />
        <Text variant={titleVariant}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {onOpen ? <Icon glyph={ChevronRight} color="secondary" /> : null}
    </Row>
  );
  if (!onOpen) return heading;
  return (
    <Touchable accessibilityHint={t('session.openHint')} onPress={onOpen}>
      {heading}
    </Touchable>
  );
}
