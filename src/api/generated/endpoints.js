// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from "../baseApi";
const injectedRtkApi = api.injectEndpoints({
    endpoints: (build) => ({
        getHealth: build.query({
            query: () => ({ url: `/health` }),
        }),
        requestSignInCode: build.mutation({
            query: (queryArg) => ({
                url: `/v1/auth/codes`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        createAuthSession: build.mutation({
            query: (queryArg) => ({
                url: `/v1/auth/sessions`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        deleteAuthSession: build.mutation({
            query: () => ({ url: `/v1/auth/sessions/current`, method: "DELETE" }),
        }),
        startPasskeySignIn: build.mutation({
            query: () => ({ url: `/v1/auth/passkey-challenges`, method: "POST" }),
        }),
        signInWithPasskey: build.mutation({
            query: (queryArg) => ({
                url: `/v1/auth/passkey-sessions`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        listPasskeys: build.query({
            query: () => ({ url: `/v1/passkeys` }),
        }),
        registerPasskey: build.mutation({
            query: (queryArg) => ({
                url: `/v1/passkeys`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        startPasskeyRegistration: build.mutation({
            query: () => ({ url: `/v1/passkey-challenges`, method: "POST" }),
        }),
        deletePasskey: build.mutation({
            query: (queryArg) => ({
                url: `/v1/passkeys/${encodeURIComponent(String(queryArg.passkeyId))}`,
                method: "DELETE",
            }),
        }),
        getCapabilities: build.query({
            query: () => ({ url: `/v1/capabilities` }),
        }),
        savePushToken: build.mutation({
            query: (queryArg) => ({
                url: `/v1/push-token`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        exportAccount: build.query({
            query: () => ({ url: `/v1/account/export` }),
        }),
        deleteAccount: build.mutation({
            query: () => ({ url: `/v1/account`, method: "DELETE" }),
        }),
        startTrial: build.mutation({
            query: () => ({ url: `/v1/subscription/trial`, method: "POST" }),
        }),
        verifyPurchase: build.mutation({
            query: (queryArg) => ({
                url: `/v1/subscription/purchases`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        getRiderState: build.query({
            query: () => ({ url: `/v1/rider` }),
        }),
        updateProfile: build.mutation({
            query: (queryArg) => ({
                url: `/v1/profile`,
                method: "PATCH",
                body: queryArg.body,
            }),
        }),
        createPlan: build.mutation({
            query: (queryArg) => ({
                url: `/v1/plans`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        replanSessions: build.mutation({
            query: (queryArg) => ({
                url: `/v1/plans/${encodeURIComponent(String(queryArg.planId))}/triggers`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        listPlanVersions: build.query({
            query: (queryArg) => ({
                url: `/v1/plans/${encodeURIComponent(String(queryArg.planId))}/versions`,
                params: {
                    beforeVersion: queryArg.beforeVersion,
                    limit: queryArg.limit,
                },
            }),
        }),
        getPlanVersion: build.query({
            query: (queryArg) => ({
                url: `/v1/plans/${encodeURIComponent(String(queryArg.planId))}/versions/${encodeURIComponent(String(queryArg.version))}`,
            }),
        }),
        exportSession: build.query({
            query: (queryArg) => ({
                url: `/v1/plans/${encodeURIComponent(String(queryArg.planId))}/sessions/${encodeURIComponent(String(queryArg.sessionId))}/exports/${encodeURIComponent(String(queryArg.format))}`,
            }),
        }),
        sendSession: build.mutation({
            query: (queryArg) => ({
                url: `/v1/plans/${encodeURIComponent(String(queryArg.planId))}/sessions/${encodeURIComponent(String(queryArg.sessionId))}/deliveries`,
                method: "POST",
            }),
        }),
        listActivities: build.query({
            query: (queryArg) => ({
                url: `/v1/activities`,
                params: {
                    beforeDate: queryArg.beforeDate,
                },
            }),
        }),
        saveActivity: build.mutation({
            query: (queryArg) => ({
                url: `/v1/activities`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        getActivity: build.query({
            query: (queryArg) => ({
                url: `/v1/activities/${encodeURIComponent(String(queryArg.activityId))}`,
            }),
        }),
        exportActivity: build.query({
            query: (queryArg) => ({
                url: `/v1/activities/${encodeURIComponent(String(queryArg.activityId))}/exports/fit`,
            }),
        }),
        deleteActivity: build.mutation({
            query: (queryArg) => ({
                url: `/v1/activities/${encodeURIComponent(String(queryArg.activityId))}/deletion`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        getGameRun: build.query({
            query: (queryArg) => ({
                url: `/v1/game-runs/${encodeURIComponent(String(queryArg.runId))}`,
            }),
        }),
        saveGameRun: build.mutation({
            query: (queryArg) => ({
                url: `/v1/game-runs`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        saveGameGuess: build.mutation({
            query: (queryArg) => ({
                url: `/v1/game-runs/${encodeURIComponent(String(queryArg.runId))}/guess`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        createImport: build.mutation({
            query: (queryArg) => ({
                url: `/v1/imports`,
                method: "POST",
                body: queryArg.body,
                params: {
                    importId: queryArg.importId,
                    fileName: queryArg.fileName,
                },
            }),
        }),
        getImport: build.query({
            query: (queryArg) => ({
                url: `/v1/imports/${encodeURIComponent(String(queryArg.importId))}`,
            }),
        }),
        createCourse: build.mutation({
            query: (queryArg) => ({
                url: `/v1/courses`,
                method: "POST",
                body: queryArg.body,
                params: {
                    courseId: queryArg.courseId,
                    fileName: queryArg.fileName,
                },
            }),
        }),
        listCourses: build.query({
            query: () => ({ url: `/v1/courses` }),
        }),
        getCourse: build.query({
            query: (queryArg) => ({
                url: `/v1/courses/${encodeURIComponent(String(queryArg.courseId))}`,
            }),
        }),
        renameCourse: build.mutation({
            query: (queryArg) => ({
                url: `/v1/courses/${encodeURIComponent(String(queryArg.courseId))}`,
                method: "PATCH",
                body: queryArg.body,
            }),
        }),
        deleteCourse: build.mutation({
            query: (queryArg) => ({
                url: `/v1/courses/${encodeURIComponent(String(queryArg.courseId))}`,
                method: "DELETE",
            }),
        }),
        getTrainingHistory: build.query({
            query: () => ({ url: `/v1/training-history` }),
        }),
        getFtpHistory: build.query({
            query: () => ({ url: `/v1/ftp` }),
        }),
        getProgress: build.query({
            query: () => ({ url: `/v1/progress` }),
        }),
        getRaceCalendar: build.query({
            query: () => ({ url: `/v1/race-calendar` }),
        }),
        listRaces: build.query({
            query: () => ({ url: `/v1/races` }),
        }),
        getRaceAnalysis: build.query({
            query: (queryArg) => ({
                url: `/v1/activities/${encodeURIComponent(String(queryArg.activityId))}/race-analysis`,
            }),
        }),
        markRace: build.mutation({
            query: (queryArg) => ({
                url: `/v1/activities/${encodeURIComponent(String(queryArg.activityId))}/race-mark`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        getRecoverySwitch: build.query({
            query: () => ({ url: `/v1/recovery` }),
        }),
        enableRecovery: build.mutation({
            query: (queryArg) => ({
                url: `/v1/recovery/consent`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        disableRecovery: build.mutation({
            query: (queryArg) => ({
                url: `/v1/recovery/deletion`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        listRecoveryDays: build.query({
            query: () => ({ url: `/v1/recovery/days` }),
        }),
        saveRecoveryDays: build.mutation({
            query: (queryArg) => ({
                url: `/v1/recovery/days`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        previewRecoveryFile: build.mutation({
            query: (queryArg) => ({
                url: `/v1/recovery/previews`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        ignoreRecoverySuggestion: build.mutation({
            query: () => ({ url: `/v1/recovery/suggestion`, method: "DELETE" }),
        }),
        importHealthWorkouts: build.mutation({
            query: (queryArg) => ({
                url: `/v1/health-workouts`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        listCoachMessages: build.query({
            query: (queryArg) => ({
                url: `/v1/coach/messages`,
                params: {
                    beforeKey: queryArg.beforeKey,
                },
            }),
        }),
        askCoach: build.mutation({
            query: (queryArg) => ({
                url: `/v1/coach/questions`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        tickChecklistItem: build.mutation({
            query: (queryArg) => ({
                url: `/v1/coach/checklist-ticks`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        listConnections: build.query({
            query: () => ({ url: `/v1/connections` }),
        }),
        startAuthorization: build.mutation({
            query: (queryArg) => ({
                url: `/v1/connections/${encodeURIComponent(String(queryArg.provider))}/authorizations`,
                method: "POST",
            }),
        }),
        completeAuthorization: build.mutation({
            query: (queryArg) => ({
                url: `/v1/connections/${encodeURIComponent(String(queryArg.provider))}`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        deleteConnection: build.mutation({
            query: (queryArg) => ({
                url: `/v1/connections/${encodeURIComponent(String(queryArg.provider))}`,
                method: "DELETE",
            }),
        }),
        syncConnection: build.mutation({
            query: (queryArg) => ({
                url: `/v1/connections/${encodeURIComponent(String(queryArg.provider))}/syncs`,
                method: "POST",
            }),
        }),
        createGroupRide: build.mutation({
            query: (queryArg) => ({
                url: `/v1/group-rides`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        getCurrentGroupRide: build.query({
            query: () => ({ url: `/v1/group-rides/current` }),
        }),
        acceptInvite: build.mutation({
            query: (queryArg) => ({
                url: `/v1/group-rides/riders`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
