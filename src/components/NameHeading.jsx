import { Text } from './Text';

const MAX_SHORT_NAME_LENGTH = 32;

/**
 * @param {string} name
 * @param {'title' | 'stat' | 'headline'} shortNameVariant
 * @returns {string} A smaller text variant for a long name, so that it does not fill the screen.
 */
export function getNameVariant(name, shortNameVariant) {
  return name.length > MAX_SHORT_NAME_LENGTH ? 'heading' : shortNameVariant;
}

/**
 * The name of a ride, race or course.
 *
 * @param {{ name: string, variant: 'title' | 'stat' | 'headline' }} props `variant` is for a short name.
 */
export function NameHeading({ name, variant }) {
  return (
    <Text role="heading" variant={getNameVariant(name, variant)}>
      {name}
    </Text>
  );
}
