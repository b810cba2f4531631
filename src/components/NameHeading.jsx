import { Text } from './Text';

const MAX_SHORT_NAME_LENGTH = 32;

/**
 * The name of a ride, race or course. A long one is set smaller, so that it does not fill the screen.
 *
 * @param {{ name: string, variant: 'title' | 'stat' | 'headline' }} props `variant` is for a short name.
 */
export function NameHeading({ name, variant }) {
  return (
    <Text role="heading" variant={name.length > MAX_SHORT_NAME_LENGTH ? 'heading' : variant}>
      {name}
    </Text>
  );
}
