// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server and its database answer */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mail a sign-in code */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a sign-in code for a token; timeZone and units seed a new user */
        post: operations["createAuthSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sessions/current": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke the token of this request */
        delete: operations["deleteAuthSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/rider": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the user, the current plan and its activities */
        get: operations["getRiderState"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the given profile fields */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/v1/subscription/trial": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start the free trial */
        post: operations["startTrial"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Build a plan, whose id is commandId, and make it the current plan */
        post: operations["createPlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/plans/{planId}/triggers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply a trigger to the current plan; a refusal by the engine is a 422 with the engine's code */
        post: operations["replanSessions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/plans/{planId}/versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the versions of a plan, newest first */
        get: operations["listPlanVersions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/plans/{planId}/versions/{version}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one version with its changes and reasons */
        get: operations["getPlanVersion"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/activities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Save an activity, merge it with a duplicate, and reconcile the plan */
        post: operations["saveActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/activities/{activityId}/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete an activity, if it exists, and reconcile the plan */
        post: operations["deleteActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ErrorResponse: {
            error: {
                code: string;
                message: string;
                facts: {
                    [key: string]: unknown;
                };
            };
        };
        User: {
            /** Format: uuid */
            id: string;
            email: string;
            /** Format: date-time */
            createdAt: string;
            weightKg: number | null;
            ftpW: number | null;
            /** @enum {string} */
            units: "metric" | "imperial";
            timeZone: string;
            /** @enum {string} */
            subscription: "none" | "trial" | "active" | "expired";
            /** Format: date-time */
            subscriptionExpiresAt: string | null;
            isTrialAvailable: boolean;
        };
        RiderState: {
            user: components["schemas"]["User"];
            planId: string | null;
            plan: components["schemas"]["Plan"] | null;
            activities: components["schemas"]["Activity"][];
        };
        Plan: {
            version: number;
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            settings: components["schemas"]["PlanSettings"];
            sessions: components["schemas"]["Session"][];
            weeks: components["schemas"]["Week"][];
            warnings: components["schemas"]["Reason"][];
            illnesses: components["schemas"]["DateRange"][];
            timeOff: components["schemas"]["DateRange"][];
            reasonBySessionId: {
                [key: string]: components["schemas"]["Reason"];
            };
            activityIdBySessionId: {
                [key: string]: string;
            };
            ratingBySessionId: {
                [key: string]: "tooEasy" | "justRight" | "tooHard" | "notFinished";
            };
        } & {
            [key: string]: unknown;
        };
        PlanSettings: {
            /** @enum {string} */
            sport: "cycle" | "run";
            hoursPerWeek: number;
            availableDays: number[];
            maxDurationSByWeekday?: {
                [key: string]: number;
            };
            ftpW?: number | null;
            weightKg?: number | null;
            startFitness: number;
            longestSessionS: number;
            goalEvent: components["schemas"]["GoalEvent"];
        };
        GoalEvent: {
            name: string;
            /** Format: date */
            date: string;
            /** @enum {string} */
            type: "road" | "gravel" | "custom";
            distanceM?: number | null;
            estFinishS?: number | null;
            ascentM?: number | null;
            /** @enum {string|null} */
            focus?: "endurance" | "climbing" | "speed" | "punch" | null;
        };
        Session: {
            id: string;
            /** Format: date */
            date: string;
            /** @enum {string} */
            kind: "endurance" | "tempo" | "threshold" | "vo2" | "recovery" | "long" | "race" | "warmup" | "rest";
            /** @enum {string} */
            status: "planned" | "sent" | "done" | "missed" | "skipped" | "replaced";
            intervals: components["schemas"]["Interval"][];
            durationS: number;
            plannedTss: number;
            workout: components["schemas"]["Workout"] | null;
            /** @enum {string|null} */
            role: "finalLongRide" | "sharpener" | "openers" | "ftpTest" | "goalEvent" | "illness" | "afterIllness" | null;
            isPinned: boolean;
            /** Format: date */
            movedFromDate: string | null;
            targetDistanceM: number | null;
            raceEntryId: string | null;
        } & {
            [key: string]: unknown;
        };
        Interval: {
            durationS: number;
            targetPctFtp: number;
            cadence: number | null;
            gradePct: number | null;
            /** @enum {string} */
            role: "warmup" | "work" | "rest" | "steady" | "cooldown";
        } & {
            [key: string]: unknown;
        };
        Workout: {
            id: string;
            step: number | null;
            repetitionCount: number;
            repetitionS: number;
            targetPctFtp: number;
        } & {
            [key: string]: unknown;
        };
        Week: {
            /** Format: date */
            startDate: string;
            /** @enum {string} */
            phase: "base" | "build" | "peak" | "taper" | "maintenance";
            isRecoveryWeek: boolean;
        } & {
            [key: string]: unknown;
        };
        Reason: {
            code: string;
            facts: {
                [key: string]: unknown;
            };
        } & {
            [key: string]: unknown;
        };
        DateRange: {
            /** Format: date */
            startDate: string;
            dayCount: number;
        } & {
            [key: string]: unknown;
        };
        Activity: {
            id: string;
            /** @enum {string} */
            source: "app" | "manual" | "bikeComputerA" | "bikeComputerB" | "analysisSite" | "health" | "file";
            /** @enum {string} */
            sport: "cycle" | "run";
            /** Format: date-time */
            start: string;
            durationS: number;
            elapsedS?: number | null;
            distanceM?: number | null;
            avgPowerW?: number | null;
            normPowerW?: number | null;
            hrAvg?: number | null;
            /** @enum {string|null} */
            perceivedEffort?: "easy" | "hard" | null;
            sessionId?: string | null;
            /** Format: date */
            date: string;
            tss: number;
            isLoadEstimated: boolean;
            /** @enum {string} */
            rideType: "hard" | "long" | "easy";
        } & {
            [key: string]: unknown;
        };
        Trigger: {
            /** @enum {string} */
            type: "reconcileActivities";
        } | {
            /** @enum {string} */
            type: "skipSession";
            sessionId: string;
        } | {
            /** @enum {string} */
            type: "reduceIntensity";
            sessionId: string;
        } | {
            /** @enum {string} */
            type: "reportIllness";
            /** Format: date */
            startDate: string;
            dayCount: number;
        } | {
            /** @enum {string} */
            type: "addTimeOff";
            /** Format: date */
            startDate: string;
            dayCount: number;
        } | {
            /** @enum {string} */
            type: "moveSession";
            sessionId: string;
            /** Format: date */
            date: string;
        } | {
            /** @enum {string} */
            type: "shortenSession";
            sessionId: string;
            durationS: number;
        } | {
            /** @enum {string} */
            type: "addSession";
            /** Format: date */
            date: string;
            durationS: number;
        } | {
            /** @enum {string} */
            type: "rateSession";
            sessionId: string;
            /** @enum {string} */
            rating: "tooEasy" | "justRight" | "tooHard" | "notFinished";
        } | {
            /** @enum {string} */
            type: "addRace";
            race: {
                id: string;
                /** Format: date */
                date: string;
                durationS: number;
            };
        } | {
            /** @enum {string} */
            type: "removeRace";
            raceId: string;
        } | {
            /** @enum {string} */
            type: "changeSettings";
            settings: components["schemas"]["PlanSettings"];
        } | {
            /** @enum {string} */
            type: "restoreVersion";
            undoneCommandId: string;
        };
        PlanVersionPage: {
            versions: components["schemas"]["PlanVersionSummary"][];
            nextBeforeVersion: number | null;
        };
        PlanVersionSummary: {
            version: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            appliedOn: string;
            cause: components["schemas"]["PlanVersionCause"];
            changeCount: number;
        };
        PlanVersionCause: {
            /** @enum {string} */
            type: "reconcileActivities";
        } | {
            /** @enum {string} */
            type: "skipSession";
            sessionId: string;
        } | {
            /** @enum {string} */
            type: "reduceIntensity";
            sessionId: string;
        } | {
            /** @enum {string} */
            type: "reportIllness";
            /** Format: date */
            startDate: string;
            dayCount: number;
        } | {
            /** @enum {string} */
            type: "addTimeOff";
            /** Format: date */
            startDate: string;
            dayCount: number;
        } | {
            /** @enum {string} */
            type: "moveSession";
            sessionId: string;
            /** Format: date */
            date: string;
        } | {
            /** @enum {string} */
            type: "shortenSession";
            sessionId: string;
            durationS: number;
        } | {
            /** @enum {string} */
            type: "addSession";
            /** Format: date */
            date: string;
            durationS: number;
        } | {
            /** @enum {string} */
            type: "rateSession";
            sessionId: string;
            /** @enum {string} */
            rating: "tooEasy" | "justRight" | "tooHard" | "notFinished";
        } | {
            /** @enum {string} */
            type: "addRace";
            race: {
                id: string;
                /** Format: date */
                date: string;
                durationS: number;
            };
        } | {
            /** @enum {string} */
            type: "removeRace";
            raceId: string;
        } | {
            /** @enum {string} */
            type: "changeSettings";
            settings: components["schemas"]["PlanSettings"];
        } | {
            /** @enum {string} */
            type: "restoreVersion";
            undoneCommandId: string;
        } | {
            /** @enum {string} */
            type: "createPlan" | "saveActivity" | "deleteActivity" | "dailyCheck";
        };
        PlanVersion: {
            version: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date */
            appliedOn: string;
            cause: components["schemas"]["PlanVersionCause"];
            changeCount: number;
            changes: components["schemas"]["Change"][];
            outlookBefore: components["schemas"]["Outlook"] | null;
            outlookAfter: components["schemas"]["Outlook"];
        };
        Change: {
            /** Format: date */
            date: string;
            before: components["schemas"]["Session"] | null;
            after: components["schemas"]["Session"] | null;
            reason: components["schemas"]["Reason"];
        } & {
            [key: string]: unknown;
        };
        Outlook: {
            weekDurationS: number;
            raceDayFitness: number;
            raceDayForm: number;
        } & {
            [key: string]: unknown;
        };
        ActivityInput: {
            id: string;
            /** @enum {string} */
            source: "app" | "manual" | "bikeComputerA" | "bikeComputerB" | "analysisSite" | "health" | "file";
            /** @enum {string} */
            sport: "cycle" | "run";
            /** Format: date-time */
            start: string;
            durationS: number;
            elapsedS?: number | null;
            distanceM?: number | null;
            avgPowerW?: number | null;
            normPowerW?: number | null;
            hrAvg?: number | null;
            /** @enum {string|null} */
            perceivedEffort?: "easy" | "hard" | null;
            sessionId?: string | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description Success */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        resendAfterS: number;
                    };
                };
            };
            /** @description invalidRequest */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description resendTooSoon, rateLimited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description mailUnavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createAuthSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    code: string;
                    timeZone: string;
                    /** @enum {string} */
                    units: "metric" | "imperial";
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                        user: components["schemas"]["User"];
                    };
                };
            };
            /** @description invalidRequest, invalidCode */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rateLimited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAuthSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getRiderState: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RiderState"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    commandId: string;
                    /** Format: date */
                    raisedOn: string;
                    profile: {
                        weightKg?: number | null;
                        ftpW?: number | null;
                        /** @enum {string} */
                        units?: "metric" | "imperial";
                        timeZone?: string;
                    };
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RiderState"];
                };
            };
            /** @description invalidRequest */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    startTrial: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RiderState"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description trialAlreadyUsed */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPlan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    commandId: string;
                    /** Format: date */
                    raisedOn: string;
                    settings: components["schemas"]["PlanSettings"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RiderState"];
                };
            };
            /** @description invalidRequest */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalidSettings */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    replanSessions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                planId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    commandId: string;
                    /** Format: date */
                    raisedOn: string;
                    trigger: components["schemas"]["Trigger"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RiderState"];
                };
            };
            /** @description invalidRequest */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description subscriptionRequired */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description planReplaced, undoOutdated */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listPlanVersions: {
        parameters: {
            query?: {
                beforeVersion?: number;
                limit?: number;
            };
            header?: never;
            path: {
                planId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanVersionPage"];
                };
            };
            /** @description invalidRequest */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description notFound */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPlanVersion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                planId: string;
                version: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanVersion"];
                };
            };
            /** @description invalidRequest */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description notFound */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    saveActivity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    commandId: string;
                    /** Format: date */
                    raisedOn: string;
                    activity: components["schemas"]["ActivityInput"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RiderState"];
                };
            };
            /** @description invalidRequest */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description activityInFuture */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteActivity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                activityId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    commandId: string;
                    /** Format: date */
                    raisedOn: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RiderState"];
                };
            };
            /** @description invalidRequest */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
