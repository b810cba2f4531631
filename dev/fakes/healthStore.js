import { getHealthStoreState, setHealthStoreState } from '../healthStoreState';
import { createSimulatedHealthStore } from './simulatedHealthStore';

/** The simulated health store, under the dev panel's control. */
export const healthStore = createSimulatedHealthStore({
  getMode: () => getHealthStoreState().mode,
  onCall: (name) => setHealthStoreState({ [name]: getHealthStoreState()[name] + 1 }),
});
