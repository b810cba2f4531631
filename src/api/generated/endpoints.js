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
        startTrial: build.mutation({
            query: () => ({ url: `/v1/subscription/trial`, method: "POST" }),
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
        saveActivity: build.mutation({
            query: (queryArg) => ({
                url: `/v1/activities`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
        deleteActivity: build.mutation({
            query: (queryArg) => ({
                url: `/v1/activities/${encodeURIComponent(String(queryArg.activityId))}/deletion`,
                method: "POST",
                body: queryArg.body,
            }),
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
