openapi: 3.0.3
info:
  title: Gym Check Friend API
  version: 1.0.0
  description: >-
    Every PUT and DELETE is idempotent. Writing to a record id that belongs to
    another user answers `not_found`. Timestamps are UTC.
servers:
  - url: /
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report that the server and its database answer
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}

  /auth/code:
    post:
      operationId: sendSignInCode
      summary: E-mail a 6-digit sign-in code
      description: >-
        Known and unknown addresses get the same answer. Errors:
        `invalid_email`, `rate_limited`, `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeRequest'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session
      description: >-
        Errors: `invalid_code`, `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeVerification'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revoke the calling session
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /auth/passkey/registration-options:
    post:
      operationId: createPasskeyRegistrationOptions
      summary: Start a passkey registration
      description: >-
        Errors: `passkey_limit_reached`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PasskeyRegistrationOptions'}
        default: {$ref: '#/components/responses/Error'}

  /auth/passkey/registration:
    post:
      operationId: registerPasskey
      summary: Finish a passkey registration
      description: >-
        Errors: `invalid_passkey` (400).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasskeyAttestation'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Passkey'}
        default: {$ref: '#/components/responses/Error'}

  /auth/passkey/authentication-options:
    post:
      operationId: createPasskeyAuthenticationOptions
      summary: Start a passkey sign-in
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                {$ref: '#/components/schemas/PasskeyAuthenticationOptions'}
        default: {$ref: '#/components/responses/Error'}

  /auth/passkey/authentication:
    post:
      operationId: authenticateWithPasskey
      summary: Exchange a passkey assertion for a session
      description: >-
        Errors: `invalid_passkey` (401).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasskeyAssertion'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}

  /passkeys:
    get:
      operationId: listPasskeys
      summary: List the caller's passkeys
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PasskeyList'}
        default: {$ref: '#/components/responses/Error'}

  /passkeys/{id}:
    parameters: [{$ref: '#/components/parameters/RecordId'}]
    delete:
      operationId: deletePasskey
      summary: Remove a passkey
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /me:
    get:
      operationId: getCurrentUser
      summary: Read the caller's User
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateCurrentUser
      summary: Change the given fields of the User
      description: >-
        Errors: `handle_taken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserUpdate'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}

  /gyms:
    get:
      operationId: listGyms
      summary: List the caller's gyms, oldest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GymList'}
        default: {$ref: '#/components/responses/Error'}

  /gyms/{id}:
    parameters: [{$ref: '#/components/parameters/RecordId'}]
    put:
      operationId: putGym
      summary: Create or replace a gym
      description: >-
        Errors: `gym_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GymInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Gym'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteGym
      summary: Delete a gym and keep its visits
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /visits:
    get:
      operationId: listVisits
      summary: List the visits that changed after the cursor
      parameters: [{$ref: '#/components/parameters/Cursor'}]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VisitPage'}
        default: {$ref: '#/components/responses/Error'}

  /visits/{id}:
    parameters: [{$ref: '#/components/parameters/RecordId'}]
    put:
      operationId: putVisit
      summary: Create or replace a visit
      description: >-
        A write whose `updatedAt` is not later than the stored one changes
        nothing and answers with the stored record. Errors:
        `visit_end_not_after_start`, `visit_too_long`, `visit_in_future`,
        `visit_overlap`, `record_deleted`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VisitInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Visit'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteVisit
      summary: Delete a visit
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /diary-entries:
    get:
      operationId: listDiaryEntries
      summary: List the diary entries that changed after the cursor
      parameters: [{$ref: '#/components/parameters/Cursor'}]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DiaryEntryPage'}
        default: {$ref: '#/components/responses/Error'}

  /diary-entries/{id}:
    parameters: [{$ref: '#/components/parameters/RecordId'}]
    put:
      operationId: putDiaryEntry
      summary: Create or replace a diary entry
      description: >-
        A write whose `updatedAt` is not later than the stored one changes
        nothing and answers with the stored record. Errors:
        `diary_date_taken`, `record_deleted`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DiaryEntryInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DiaryEntry'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteDiaryEntry
      summary: Delete a diary entry
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /follows:
    get:
      operationId: listFollows
      summary: List each user who follows or is followed by the caller
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FollowList'}
        default: {$ref: '#/components/responses/Error'}

  /follows/{userId}:
    parameters: [{$ref: '#/components/parameters/UserId'}]
    put:
      operationId: putFollow
      summary: Follow a user or change `notify`
      description: >-
        Errors: `not_found`, `self_reference`, `profile_incomplete`,
        `follow_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FollowInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Follow'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteFollow
      summary: Unfollow a user
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /blocks:
    get:
      operationId: listBlocks
      summary: List the users whom the caller has blocked
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProfileList'}
        default: {$ref: '#/components/responses/Error'}

  /blocks/{userId}:
    parameters: [{$ref: '#/components/parameters/UserId'}]
    put:
      operationId: putBlock
      summary: Block a user and remove both follows
      description: >-
        Errors: `not_found`, `self_reference`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteBlock
      summary: Unblock a user
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /handles/{handle}:
    parameters: [{$ref: '#/components/parameters/Handle'}]
    get:
      operationId: getProfileByHandle
      summary: Find a user by exact handle
      description: >-
        A block in either direction answers `not_found`, like an unknown
        handle.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Error'}

  /status:
    get:
      operationId: getStatus
      summary: Read the caller's DailyStatus
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DailyStatus'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: putStatus
      summary: Report the caller's time zone
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StatusInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DailyStatus'}
        default: {$ref: '#/components/responses/Error'}

  /friends/status:
    get:
      operationId: listFriendStatuses
      summary: List the status of each visible friend, sorted
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FriendStatusList'}
        default: {$ref: '#/components/responses/Error'}

  /push-token:
    put:
      operationId: putPushToken
      summary: Subscribe the calling session to notifications
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushRegistration'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PushRegistration'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePushToken
      summary: Unsubscribe the calling session from notifications
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /notifications:
    get:
      operationId: listNotifications
      summary: List notifications whose sender is still at the gym and visible
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ArrivalNotificationList'}
        default: {$ref: '#/components/responses/Error'}

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete every record of the caller
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  /account/export:
    get:
      operationId: exportAccount
      summary: Read every record of the caller
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccountExport'}
        default: {$ref: '#/components/responses/Error'}

components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer}

  parameters:
    RecordId:
      {
        name: id,
        in: path,
        required: true,
        schema: {$ref: '#/components/schemas/Uuid'},
      }
    UserId:
      {
        name: userId,
        in: path,
        required: true,
        schema: {$ref: '#/components/schemas/Uuid'},
      }
    Handle:
      name: handle
      in: path
      required: true
      description: Trimmed, lowercased and stripped of a leading `@`.
      schema: {type: string, maxLength: 64}
    Cursor:
      name: cursor
      in: query
      description: The `cursor` of the previous page. Omit it to list everything.
      schema: {type: integer, minimum: 0, maximum: 9007199254740991}

  responses:
    Error:
      description: A refusal or failure. Clients branch on `code`.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorBody'}

  schemas:
    Uuid: {type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'}

    NullableUuid:
      {
        type: string,
        nullable: true,
        pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
      }

    Timestamp:
      {
        type: string,
        format: date-time,
        pattern: '^2\d{3}-\d{2}-\d{2}T\d{2}:\d{2}:[0-5]\d(\.\d{1,3})?Z$',
      }

    NullableTimestamp:
      {
        type: string,
        nullable: true,
        format: date-time,
        pattern: '^2\d{3}-\d{2}-\d{2}T\d{2}:\d{2}:[0-5]\d(\.\d{1,3})?Z$',
      }

    LocalDate: {type: string, format: date}

    TimeZone:
      {type: string, maxLength: 64, description: An IANA time zone name.}

    VisitSource: {type: string, enum: [auto, manual]}

    StatusState: {type: string, enum: [none, atGym, visited]}

    ErrorCode:
      type: string
      enum:
        - invalid_request # 400
        - invalid_email # 400
        - self_reference # 400
        - visit_end_not_after_start # 400
        - visit_too_long # 400
        - visit_in_future # 400
        - unauthorized # 401
        - invalid_code # 401
        - invalid_passkey # 400 on registration, 401 on sign-in
        - not_found # 404
        - handle_taken # 409
        - profile_incomplete # 409
        - gym_limit_reached # 409
        - follow_limit_reached # 409
        - passkey_limit_reached # 409
        - visit_overlap # 409
        - diary_date_taken # 409
        - record_deleted # 410
        - payload_too_large # 413
        - rate_limited # 429
        - internal_error # 500
        - mail_unavailable # 503

    ErrorBody:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string}

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: {type: string, enum: [ok]}

    CodeRequest:
      description: >-
        The server trims and lowercases `email`.
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {type: string, maxLength: 320}

    CodeVerification:
      description: >-
        The server removes white space from `code`.
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: {type: string, maxLength: 320}
        code: {type: string, maxLength: 32}

    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}

    User:
      description: >-
        `handle`, `displayName` and `initials` are null until profile setup.
      type: object
      additionalProperties: false
      required:
        [
          id,
          email,
          handle,
          displayName,
          initials,
          createdAt,
          sharingPaused,
          widgetInitialsOnly,
          notifyMaster,
          weeklyGoalDays,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        email: {type: string}
        handle: {type: string, nullable: true}
        displayName: {type: string, nullable: true}
        initials: {type: string, nullable: true}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        sharingPaused: {type: boolean}
        widgetInitialsOnly: {type: boolean}
        notifyMaster: {type: boolean}
        weeklyGoalDays: {type: integer}

    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        handle: {type: string, pattern: '^[a-z0-9_]{3,20}$'}
        displayName: {type: string, maxLength: 30, pattern: '\S'}
        sharingPaused: {type: boolean}
        widgetInitialsOnly: {type: boolean}
        notifyMaster: {type: boolean}
        weeklyGoalDays: {type: integer, minimum: 1, maximum: 7}

    Profile:
      type: object
      additionalProperties: false
      required: [id, handle, displayName, initials]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        handle: {type: string}
        displayName: {type: string}
        initials: {type: string}

    ProfileList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Profile'}}

    GymInput:
      type: object
      additionalProperties: false
      required: [name, lat, lng, radiusM, autoRecord]
      properties:
        name: {type: string, maxLength: 40, pattern: '\S'}
        lat: {type: number, minimum: -90, maximum: 90}
        lng: {type: number, minimum: -180, maximum: 180}
        radiusM: {type: integer, minimum: 50, maximum: 300}
        autoRecord: {type: boolean}

    Gym:
      type: object
      additionalProperties: false
      required: [id, userId, name, lat, lng, radiusM, autoRecord, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        userId: {$ref: '#/components/schemas/Uuid'}
        name: {type: string}
        lat: {type: number}
        lng: {type: number}
        radiusM: {type: integer}
        autoRecord: {type: boolean}
        createdAt: {$ref: '#/components/schemas/Timestamp'}

    GymList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Gym'}}

    VisitInput:
      description: >-
        A `gymId` that the caller does not own is stored as null.
      type: object
      additionalProperties: false
      required: [gymId, start, end, source, localDate, timeZone, updatedAt]
      properties:
        gymId: {$ref: '#/components/schemas/NullableUuid'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/NullableTimestamp'}
        source: {$ref: '#/components/schemas/VisitSource'}
        localDate: {$ref: '#/components/schemas/LocalDate'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    Visit:
      type: object
      additionalProperties: false
      required:
        [
          id,
          userId,
          gymId,
          start,
          end,
          source,
          localDate,
          timeZone,
          updatedAt,
          minutes,
          state,
        ]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        userId: {$ref: '#/components/schemas/Uuid'}
        gymId: {$ref: '#/components/schemas/NullableUuid'}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/NullableTimestamp'}
        source: {$ref: '#/components/schemas/VisitSource'}
        localDate: {$ref: '#/components/schemas/LocalDate'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        minutes: {type: integer, nullable: true}
        state: {type: string, enum: [open, closed, discarded]}

    VisitPage:
      type: object
      additionalProperties: false
      required: [items, deletedIds, cursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Visit'}}
        deletedIds: {type: array, items: {$ref: '#/components/schemas/Uuid'}}
        cursor: {type: integer}
        hasMore: {type: boolean}

    Exercise:
      description: >-
        A `weightKg` of 0 means body weight.
      type: object
      additionalProperties: false
      required: [name, sets, reps, weightKg]
      properties:
        name: {type: string, maxLength: 60, pattern: '\S'}
        sets: {type: integer, minimum: 1, maximum: 50}
        reps: {type: integer, minimum: 1, maximum: 500}
        weightKg: {type: number, minimum: 0, maximum: 1000}

    DiaryEntryInput:
      type: object
      additionalProperties: false
      required: [localDate, text, exercises, updatedAt]
      properties:
        localDate: {$ref: '#/components/schemas/LocalDate'}
        text: {type: string, maxLength: 2000}
        exercises:
          {
            type: array,
            maxItems: 100,
            items: {$ref: '#/components/schemas/Exercise'},
          }
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    DiaryEntry:
      type: object
      additionalProperties: false
      required: [id, userId, localDate, text, exercises, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        userId: {$ref: '#/components/schemas/Uuid'}
        localDate: {$ref: '#/components/schemas/LocalDate'}
        text: {type: string}
        exercises: {type: array, items: {$ref: '#/components/schemas/Exercise'}}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    DiaryEntryPage:
      type: object
      additionalProperties: false
      required: [items, deletedIds, cursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/DiaryEntry'}}
        deletedIds: {type: array, items: {$ref: '#/components/schemas/Uuid'}}
        cursor: {type: integer}
        hasMore: {type: boolean}

    FollowInput:
      description: >-
        An omitted `notify` keeps the stored value, and is true for a new
        follow.
      type: object
      additionalProperties: false
      properties:
        notify: {type: boolean}

    Follow:
      description: >-
        Both directions of following between the caller and `userId`. `notify`
        belongs to the caller's follow, and is false without one.
      type: object
      additionalProperties: false
      required:
        [userId, handle, displayName, initials, isFollowing, isFollower, notify]
      properties:
        userId: {$ref: '#/components/schemas/Uuid'}
        handle: {type: string}
        displayName: {type: string}
        initials: {type: string}
        isFollowing: {type: boolean}
        isFollower: {type: boolean}
        notify: {type: boolean}

    FollowList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Follow'}}

    StatusInput:
      type: object
      additionalProperties: false
      required: [timeZone]
      properties:
        timeZone: {$ref: '#/components/schemas/TimeZone'}

    DailyStatus:
      description: >-
        `since` is the start of the open visit. `minutesToday` is the total at
        `updatedAt`. `expiresAt` is the owner's midnight at the end of
        `localDate`.
      type: object
      additionalProperties: false
      required:
        [userId, localDate, state, since, minutesToday, updatedAt, expiresAt]
      properties:
        userId: {$ref: '#/components/schemas/Uuid'}
        localDate: {$ref: '#/components/schemas/LocalDate'}
        state: {$ref: '#/components/schemas/StatusState'}
        since: {$ref: '#/components/schemas/NullableTimestamp'}
        minutesToday: {type: integer}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        expiresAt: {$ref: '#/components/schemas/Timestamp'}

    FriendStatus:
      description: >-
        A friend's DailyStatus, with their name.
      type: object
      additionalProperties: false
      required:
        [
          userId,
          localDate,
          state,
          since,
          minutesToday,
          updatedAt,
          expiresAt,
          displayName,
          initials,
        ]
      properties:
        userId: {$ref: '#/components/schemas/Uuid'}
        localDate: {$ref: '#/components/schemas/LocalDate'}
        state: {$ref: '#/components/schemas/StatusState'}
        since: {$ref: '#/components/schemas/NullableTimestamp'}
        minutesToday: {type: integer}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        expiresAt: {$ref: '#/components/schemas/Timestamp'}
        displayName: {type: string}
        initials: {type: string}

    FriendStatusList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/FriendStatus'}}

    PushRegistration:
      type: object
      additionalProperties: false
      required: [pushToken]
      properties:
        pushToken: {$ref: '#/components/schemas/Uuid'}

    ArrivalNotification:
      type: object
      additionalProperties: false
      required: [id, senderId, title, since]
      properties:
        id: {type: string}
        senderId: {$ref: '#/components/schemas/Uuid'}
        title: {type: string}
        since: {$ref: '#/components/schemas/Timestamp'}

    ArrivalNotificationList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          {
            type: array,
            items: {$ref: '#/components/schemas/ArrivalNotification'},
          }

    Passkey:
      type: object
      additionalProperties: false
      required: [id, createdAt, lastUsedAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        lastUsedAt: {$ref: '#/components/schemas/NullableTimestamp'}

    PasskeyList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Passkey'}}

    PasskeyRegistrationOptions:
      description: >-
        WebAuthn PublicKeyCredentialCreationOptionsJSON.
      type: object
      required: [challenge, rp, user, pubKeyCredParams]
      properties:
        challenge: {type: string}
        rp:
          {
            type: object,
            required: [id, name],
            properties: {id: {type: string}, name: {type: string}},
          }
        user:
          {
            type: object,
            required: [id, name, displayName],
            properties:
              {
                id: {type: string},
                name: {type: string},
                displayName: {type: string},
              },
          }
        pubKeyCredParams:
          {
            type: array,
            items:
              {
                type: object,
                required: [type, alg],
                properties:
                  {
                    type: {type: string, enum: [public-key]},
                    alg: {type: integer},
                  },
              },
          }

    PasskeyAuthenticationOptions:
      description: >-
        WebAuthn PublicKeyCredentialRequestOptionsJSON.
      type: object
      required: [challenge, rpId]
      properties:
        challenge: {type: string}
        rpId: {type: string}

    PasskeyAttestation:
      description: >-
        WebAuthn RegistrationResponseJSON.
      type: object
      required: [id, rawId, type, response]
      properties:
        id: {type: string}
        rawId: {type: string}
        type: {type: string, enum: [public-key]}
        response:
          {
            type: object,
            required: [clientDataJSON, attestationObject],
            properties:
              {
                clientDataJSON: {type: string},
                attestationObject: {type: string},
                transports:
                  {
                    type: array,
                    maxItems: 16,
                    items: {type: string, maxLength: 32},
                  },
              },
          }

    PasskeyAssertion:
      description: >-
        WebAuthn AuthenticationResponseJSON.
      type: object
      required: [id, rawId, type, response]
      properties:
        id: {type: string}
        rawId: {type: string}
        type: {type: string, enum: [public-key]}
        response:
          {
            type: object,
            required: [clientDataJSON, authenticatorData, signature],
            properties:
              {
                clientDataJSON: {type: string},
                authenticatorData: {type: string},
                signature: {type: string},
                userHandle: {type: string},
              },
          }

    AccountExport:
      type: object
      additionalProperties: false
      required:
        [
          exportedAt,
          user,
          timeZone,
          status,
          gyms,
          visits,
          diaryEntries,
          follows,
          blocks,
          passkeys,
        ]
      properties:
        exportedAt: {$ref: '#/components/schemas/Timestamp'}
        user: {$ref: '#/components/schemas/User'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        status: {$ref: '#/components/schemas/DailyStatus'}
        gyms: {type: array, items: {$ref: '#/components/schemas/Gym'}}
        visits: {type: array, items: {$ref: '#/components/schemas/Visit'}}
        diaryEntries:
          {type: array, items: {$ref: '#/components/schemas/DiaryEntry'}}
        follows: {type: array, items: {$ref: '#/components/schemas/Follow'}}
        blocks: {type: array, items: {$ref: '#/components/schemas/Profile'}}
        passkeys: {type: array, items: {$ref: '#/components/schemas/Passkey'}}

    LiveClientMessage:
      description: >-
        A frame that the client sends on the WebSocket at `/live`. The first
        is `auth`, within 5 seconds. The server closes with code 4401 only
        when the token is invalid or revoked.
      oneOf:
        - $ref: '#/components/schemas/LiveAuthMessage'
        - $ref: '#/components/schemas/LivePingMessage'

    LiveAuthMessage:
      type: object
      additionalProperties: false
      required: [type, token]
      properties:
        type: {type: string, enum: [auth]}
        token: {type: string}

    LivePingMessage:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: {type: string, enum: [ping]}

    LiveServerMessage:
      description: >-
        A frame that the server sends on the WebSocket at `/live`. The first
        is `snapshot`.
      oneOf:
        - $ref: '#/components/schemas/LiveSnapshotMessage'
        - $ref: '#/components/schemas/LiveStatusMessage'
        - $ref: '#/components/schemas/LiveStatusRemovedMessage'
        - $ref: '#/components/schemas/LiveFollowsChangedMessage'
        - $ref: '#/components/schemas/LiveNotificationMessage'
        - $ref: '#/components/schemas/LivePongMessage'

    LiveSnapshotMessage:
      type: object
      additionalProperties: false
      required: [type, items]
      properties:
        type: {type: string, enum: [snapshot]}
        items: {type: array, items: {$ref: '#/components/schemas/FriendStatus'}}

    LiveStatusMessage:
      type: object
      additionalProperties: false
      required: [type, status]
      properties:
        type: {type: string, enum: [status]}
        status: {$ref: '#/components/schemas/FriendStatus'}

    LiveStatusRemovedMessage:
      type: object
      additionalProperties: false
      required: [type, userId]
      properties:
        type: {type: string, enum: [statusRemoved]}
        userId: {$ref: '#/components/schemas/Uuid'}

    LiveFollowsChangedMessage:
      description: >-
        The result of `GET /follows` has changed.
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: {type: string, enum: [followsChanged]}

    LiveNotificationMessage:
      type: object
      additionalProperties: false
      required: [type, notification]
      properties:
        type: {type: string, enum: [notification]}
        notification: {$ref: '#/components/schemas/ArrivalNotification'}

    LivePongMessage:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: {type: string, enum: [pong]}
