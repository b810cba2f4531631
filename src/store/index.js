export { selectOptimisticCommands } from './acceptedCommandsSlice';
export { signIn, signOut, updateProfile } from './accountActions';
export { deleteActivity, saveActivity } from './activityActions';
export { selectHasSessionExpired, selectIsAuthRestored, selectUserId } from './authSlice';
export { createStore } from './createStore';
export { syncWordingWithSport } from './syncWordingWithSport';
export { selectIsOnline, selectToday } from './deviceSlice';
export {
  feedbackCleared,
  reportDismissed,
  selectCurrentReport,
  selectToast,
  toastExpired,
  toastShown,
} from './feedbackSlice';
export { deleteAccount, exportAccount } from './accountDataActions';
export { addPasskey, signInWithPasskey } from './passkeyActions';
export { preferencesChanged, selectPreferences } from './preferencesSlice';
export {
  acceptEntitlementChange,
  purchasePlan,
  restorePurchases,
  startTrial,
  verifyReceipt,
} from './subscriptionActions';
export { submitGuess } from './gameActions';
export { selectGameRunById, selectGameRuns, selectUnguessedRun } from './gameSelectors';
export { selectPendingCommands } from './outboxSlice';
export { applyTrigger, reconcilePlan, startPlan, undoChange } from './planActions';
export { markRace, selectPendingRaceMark } from './raceActions';
export { cacheDiscarded, cacheRetryRequested, selectCacheReadFailureCount } from './readCache';
export * from './recovery';
export { selectActivities, selectPlan, selectPlanId, selectUser } from './riderSlice';
export * from './selectors';
export { selectSport } from './sportSelectors';
export { refreshRiderState } from './syncActions';
export { selectIsSyncing, selectSyncError } from './syncSlice';
export { watchDevice } from './watchDevice';
export { linkProvider } from './connectionActions';
export { importFiles } from './importActions';
export { selectImports } from './importSlice';
export { exportActivity, exportSession, sendSession } from './workoutActions';
export { pairedDevicesChanged, selectPairedDevices } from './pairedDevicesSlice';
export { selectOutdoorOptions, selectTargetMetric } from './outdoorSelectors';
export { finishRide, prepareRide, restoreRide } from './rideActions';
export {
  rideClosed,
  rideOpened,
  selectIsRideOpen,
  selectRefusedRides,
  selectRideSummary,
} from './rideSlice';
export { discardRefusedRide, retryRefusedRide } from './rideUploadActions';
