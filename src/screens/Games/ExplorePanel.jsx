import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Stack';
import { spacing } from '../../theme';
import { DashboardPanel } from '../Ride/DashboardPanel';
import { ExploreProgress } from './ExploreProgress';
import { ExploreScene } from './ExploreScene';
import { FactCard, QuestionCard } from './LandmarkCards';
import { useGameValue } from './useLiveGame';

/** Explore during the ride: the view, and below it the road or the card of a landmark. */
export function ExplorePanel() {
  const card = useGameValue((game) => game.card);
  return (
    <DashboardPanel>
      <ExploreScene hasControls={card === null} />
      <Stack style={styles.body}>
        {card === null ? <ExploreProgress /> : null}
        {card?.type === 'fact' ? <FactCard index={card.index} /> : null}
        {card?.type === 'question' ? <QuestionCard index={card.index} /> : null}
      </Stack>
    </DashboardPanel>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
