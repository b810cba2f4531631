import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, radii, spacing } from '../../theme';

/** @import { Offer } from './listOffers' */

/** @param {{ offers: Offer[], selected: Offer, onSelect: (offer: Offer) => void }} props */
export function OfferPicker({ offers, selected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack role="radiogroup" aria-label={t('paywall.plans')} gap="sm">
      {offers.map((offer) => {
        const isSelected = offer === selected;
        return (
          <Touchable
            key={offer.title}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(offer)}
            style={[styles.offer, isSelected && styles.selected]}
          >
            <Icon
              glyph={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'muted'}
              size={22}
            />
            <Stack fill>
              <Row gap="sm" wrap>
                <Text variant="rowTitle">{offer.title}</Text>
                {offer.badge ? <Badge tone="good" label={offer.badge} /> : null}
              </Row>
              <Text variant="caption" color="secondary">
                {offer.subtitle}
              </Text>
            </Stack>
            <Text variant="heading">{offer.priceText}</Text>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
}));
