openapi: 3.0.3
info:
  title: Wingcue
  version: 1.0.0
  description: >-
    The HTTP API, the WebSocket messages (ClientMessage and ServerMessage) and
    the session state that devices exchange (SessionState). Instants are epoch
    milliseconds of session time.
paths:
  /v1/tokens:
    post:
      operationId: createDeviceToken
      summary: Exchange a device secret for a token that is valid for 24 hours.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceTokenRequest' }
      responses:
        '200':
          description: The device token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceTokenResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/sessions:
    post:
      operationId: createSession
      summary: Get an unused code and a controller's token. Nothing is stored.
      security: [{ deviceToken: [] }]
      responses:
        '201':
          description: The code and its session token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/socket:
    get:
      operationId: openSocket
      summary: Upgrade to the WebSocket relay.
      responses:
        '101':
          description: Carries ClientMessage and ServerMessage text frames.
        default: { $ref: '#/components/responses/Problem' }
  /v1/logos:
    post:
      operationId: uploadLogo
      summary: Store a PNG or JPEG of at most 5 MB and 4096 by 4096 pixels.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          image/*:
            schema: { type: string, format: binary }
      responses:
        '201':
          description: The id to put in the session state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LogoResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/logos/{logoId}:
    get:
      operationId: getLogo
      summary: Download a logo. The unguessable id is the credential.
      parameters:
        - name: logoId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/LogoId' }
      responses:
        '200':
          description: The re-encoded image.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /v1/support-requests:
    post:
      operationId: createSupportRequest
      summary: Store a request and mail it to the server's operator.
      security: [{ deviceToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SupportRequest' }
      responses:
        '202':
          description: Stored. A repeated id is accepted and stored once.
        default: { $ref: '#/components/responses/Problem' }
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running.
      responses:
        '200':
          description: Running.
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether the node accepts new sockets.
      responses:
        '200':
          description: Ready.
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    deviceToken: { type: http, scheme: bearer, bearerFormat: JWT }
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    # HTTP
    Problem:
      type: object
      required: [status, code, title]
      properties:
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        title: { type: string }
        detail: { type: string }
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - forbidden
        - not_found
        - method_not_allowed
        - body_too_large
        - unsupported_image
        - image_too_large
        - quota_exceeded
        - rate_limited
        - service_unavailable
        - internal_error
    DeviceTokenRequest:
      type: object
      required: [deviceId, deviceSecret]
      properties:
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceSecret: { type: string, description: A random v4 UUID. }
    DeviceTokenResponse:
      type: object
      required: [deviceToken]
      properties:
        deviceToken: { type: string }
    SessionResponse:
      type: object
      required: [code, sessionToken]
      properties:
        code: { $ref: '#/components/schemas/SessionCode' }
        sessionToken: { type: string }
    LogoResponse:
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/LogoId' }
    SupportRequest:
      type: object
      required: [id, message, appVersion]
      properties:
        id:
          type: string
          description: A UUID that the client keeps across retries.
        message: { type: string, minLength: 1, maxLength: 5000 }
        replyTo: { type: string, maxLength: 254 }
        appVersion: { type: string, maxLength: 100 }
        diagnostics: { type: string, maxLength: 65536 }

    # Values
    DeviceId:
      type: string
      description: The v5 UUID of the device secret, in lower case.
    DeviceName: { type: string, minLength: 1, maxLength: 24 }
    SessionCode: { type: string, pattern: '^[A-HJ-NP-Z2-9]{6}$' }
    LogoId: { type: string, pattern: '^[0-9a-f]{32}$' }
    HexColor: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    Role: { type: string, enum: [controller, display] }
    DenialReason: { type: string, enum: [pin, limit, locked] }
    StageLayout: { type: string, enum: [timer, page, split] }
    Payload:
      type: string
      description: SessionState as JSON, at most 96 KiB as encoded in the frame.

    # WebSocket messages
    ClientMessage:
      oneOf:
        - $ref: '#/components/schemas/JoinMessage'
        - $ref: '#/components/schemas/JoinAcceptedMessage'
        - $ref: '#/components/schemas/JoinDeniedMessage'
        - $ref: '#/components/schemas/StateMessage'
        - $ref: '#/components/schemas/SnapshotRequestMessage'
        - $ref: '#/components/schemas/SnapshotMessage'
        - $ref: '#/components/schemas/PresenceMessage'
        - $ref: '#/components/schemas/PingMessage'
        - $ref: '#/components/schemas/PongMessage'
        - $ref: '#/components/schemas/LeaveMessage'
        - $ref: '#/components/schemas/DisconnectDeviceMessage'
    ServerMessage:
      description: >-
        On each message that it forwards from an admitted socket, the relay
        sets senderId and role.
      oneOf:
        - $ref: '#/components/schemas/JoinMessage'
        - $ref: '#/components/schemas/JoinDeniedMessage'
        - $ref: '#/components/schemas/JoinedMessage'
        - $ref: '#/components/schemas/StateMessage'
        - $ref: '#/components/schemas/SnapshotRequestMessage'
        - $ref: '#/components/schemas/SnapshotMessage'
        - $ref: '#/components/schemas/PresenceMessage'
        - $ref: '#/components/schemas/AckMessage'
        - $ref: '#/components/schemas/PingMessage'
        - $ref: '#/components/schemas/PongMessage'
        - $ref: '#/components/schemas/LeaveMessage'
    JoinMessage:
      type: object
      description: >-
        Carries sessionToken, or deviceToken with pinHash or displayKey.
        Controllers receive it without the tokens, with socketId and resumed.
      required: [type, code, deviceId, instanceId, name, role]
      properties:
        type: { type: string, enum: [join] }
        code: { $ref: '#/components/schemas/SessionCode' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        instanceId: { type: string, minLength: 1, maxLength: 64 }
        name: { $ref: '#/components/schemas/DeviceName' }
        role: { $ref: '#/components/schemas/Role' }
        sessionToken: { type: string }
        deviceToken: { type: string }
        pinHash: { type: string, pattern: '^[0-9a-f]{64}$' }
        displayKey: { type: string, pattern: '^[0-9a-f]{32}$' }
        socketId: { type: string }
        resumed: { type: boolean }
    JoinAcceptedMessage:
      type: object
      required: [type, socketId]
      properties:
        type: { type: string, enum: [join_accepted] }
        socketId: { type: string }
    JoinDeniedMessage:
      type: object
      required: [type, socketId, reason]
      properties:
        type: { type: string, enum: [join_denied] }
        socketId: { type: string }
        reason: { $ref: '#/components/schemas/DenialReason' }
    JoinedMessage:
      type: object
      required: [type, sessionToken, publicUrl]
      properties:
        type: { type: string, enum: [joined] }
        sessionToken: { type: string }
        publicUrl: { type: string, description: The origin of join links. }
    StateMessage:
      type: object
      required: [type, sequenceNumber, payload]
      properties:
        type: { type: string, enum: [state] }
        sequenceNumber: { type: integer, format: int64, minimum: 0 }
        payload: { $ref: '#/components/schemas/Payload' }
        signature: { type: string }
        senderId: { $ref: '#/components/schemas/DeviceId' }
        role: { $ref: '#/components/schemas/Role' }
    SnapshotRequestMessage:
      type: object
      required: [type, name]
      properties:
        type: { type: string, enum: [snapshot_request] }
        name: { $ref: '#/components/schemas/DeviceName' }
        senderId: { $ref: '#/components/schemas/DeviceId' }
        role: { $ref: '#/components/schemas/Role' }
    SnapshotMessage:
      type: object
      required: [type, recipientId, name, payload]
      properties:
        type: { type: string, enum: [snapshot] }
        recipientId: { $ref: '#/components/schemas/DeviceId' }
        name: { $ref: '#/components/schemas/DeviceName' }
        payload: { $ref: '#/components/schemas/Payload' }
        signature: { type: string }
        senderId: { $ref: '#/components/schemas/DeviceId' }
        role: { $ref: '#/components/schemas/Role' }
    PresenceMessage:
      type: object
      description: The relay forwards fields that it does not know.
      additionalProperties: true
      required: [type, sequenceNumber, name, revision, updatedBy]
      properties:
        type: { type: string, enum: [presence] }
        sequenceNumber: { type: integer, format: int64, minimum: 0 }
        name: { $ref: '#/components/schemas/DeviceName' }
        revision:
          type: integer
          format: int64
          minimum: 0
          description: 0 while the device has no state.
        updatedBy:
          type: string
          description: Empty while the device has no state.
        batteryPercent: { type: integer, minimum: 0, maximum: 100 }
        charging: { type: boolean }
        background: { type: boolean }
        poorConnection: { type: boolean }
        senderId: { $ref: '#/components/schemas/DeviceId' }
        role: { $ref: '#/components/schemas/Role' }
    AckMessage:
      type: object
      required: [type, sequenceNumber]
      properties:
        type: { type: string, enum: [ack] }
        sequenceNumber: { type: integer, format: int64 }
    PingMessage:
      type: object
      required: [type, sentAt]
      properties:
        type: { type: string, enum: [ping] }
        sentAt:
          type: number
          format: double
          description: The sender's own clock, returned unchanged in the pong.
        recipientId: { $ref: '#/components/schemas/DeviceId' }
        senderId: { $ref: '#/components/schemas/DeviceId' }
        role: { $ref: '#/components/schemas/Role' }
    PongMessage:
      type: object
      required: [type, recipientId, sentAt, sessionTime]
      properties:
        type: { type: string, enum: [pong] }
        recipientId: { $ref: '#/components/schemas/DeviceId' }
        sentAt: { type: number, format: double }
        sessionTime: { type: number, format: double }
        senderId: { $ref: '#/components/schemas/DeviceId' }
        role: { $ref: '#/components/schemas/Role' }
    LeaveMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [leave] }
        senderId: { $ref: '#/components/schemas/DeviceId' }
        role: { $ref: '#/components/schemas/Role' }
    DisconnectDeviceMessage:
      type: object
      required: [type, recipientId]
      properties:
        type: { type: string, enum: [disconnect_device] }
        recipientId: { $ref: '#/components/schemas/DeviceId' }

    # Session state. A controller republishes unknown fields and sections.
    SessionState:
      type: object
      required:
        [
          revision,
          updatedBy,
          session,
          timer,
          page,
          notes,
          display,
          sectionVersions,
        ]
      properties:
        revision: { type: integer, format: int64, minimum: 0 }
        updatedBy: { $ref: '#/components/schemas/DeviceId' }
        session: { $ref: '#/components/schemas/SessionSection' }
        timer: { $ref: '#/components/schemas/TimerSection' }
        page: { $ref: '#/components/schemas/PageSection' }
        notes: { $ref: '#/components/schemas/NotesSection' }
        display: { $ref: '#/components/schemas/DisplaySection' }
        stageOptions: { $ref: '#/components/schemas/StageOptionsSection' }
        logo: { $ref: '#/components/schemas/LogoSection' }
        displaySetups: { $ref: '#/components/schemas/DisplaySetupsSection' }
        rundown: { $ref: '#/components/schemas/RundownSection' }
        progress: { $ref: '#/components/schemas/ProgressSection' }
        sectionVersions:
          type: object
          additionalProperties: { $ref: '#/components/schemas/SectionVersion' }
    SectionVersion:
      type: object
      required: [revision, changedAt]
      properties:
        revision: { type: integer, format: int64 }
        changedAt: { type: integer, format: int64 }
    SessionSection:
      type: object
      required:
        [code, name, createdAt, ownerId, displayKey, proExpiresAt, joinLocked]
      properties:
        code: { $ref: '#/components/schemas/SessionCode' }
        name: { type: string, maxLength: 40 }
        createdAt: { type: string, description: ISO 8601. }
        ownerId: { $ref: '#/components/schemas/DeviceId' }
        displayKey: { type: string, pattern: '^[0-9a-f]{32}$' }
        proExpiresAt: { type: integer, format: int64, nullable: true }
        joinLocked: { type: boolean }
    TimerSection:
      type: object
      required: [durationMs, status, endAt, remainingAtPauseMs, warnAtMs]
      properties:
        durationMs: { type: integer, format: int64 }
        status:
          type: string
          enum: [idle, running, paused]
          description: Each device derives finished from the time.
        endAt: { type: integer, format: int64, nullable: true }
        remainingAtPauseMs: { type: integer, format: int64 }
        warnAtMs: { type: integer, format: int64 }
        mode:
          type: string
          enum: [countdown, target, countUp, clock]
          default: countdown
          description: >-
            target counts down to the time of day at endAt. countUp shows
            durationMs minus the remaining time. clock shows the time of day.
        stopAtZero: { type: boolean, default: false }
    PageSection:
      type: object
      required: [current, total]
      properties:
        current: { type: integer, minimum: 1, maximum: 9999 }
        total: { type: integer, minimum: 1, maximum: 9999, nullable: true }
    NotesSection:
      type: object
      required: [text, visible, autoHideSec, hideAt]
      properties:
        text: { type: string, maxLength: 280 }
        visible: { type: boolean }
        autoHideSec: { type: integer, enum: [0, 5, 10, 15, 30, 60] }
        hideAt: { type: integer, format: int64, nullable: true }
        shownAt: { type: integer, format: int64, nullable: true }
        flashAt: { type: integer, format: int64, nullable: true }
    DisplaySection:
      type: object
      required: [blank, style]
      properties:
        blank: { type: boolean }
        style: { $ref: '#/components/schemas/StageStyle' }
    StageStyle:
      type: object
      required: [fg, bg, warn, overrun, scale, layout, weight]
      properties:
        fg: { $ref: '#/components/schemas/HexColor' }
        bg: { $ref: '#/components/schemas/HexColor' }
        warn: { $ref: '#/components/schemas/HexColor' }
        overrun: { $ref: '#/components/schemas/HexColor' }
        scale: { type: integer, minimum: 50, maximum: 200 }
        layout: { $ref: '#/components/schemas/StageLayout' }
        weight: { type: string, enum: [regular, bold] }
    StageOptionsSection:
      type: object
      properties:
        showTimer: { type: boolean, default: true }
        showPage: { type: boolean, default: true }
        showWallClock: { type: boolean, default: false }
        showNextTitle: { type: boolean, default: false }
        utcOffsetMinutes:
          type: integer
          default: 0
          description: The controller's offset, used for every time of day.
        hour12: { type: boolean, default: false }
    LogoSection:
      type: object
      properties:
        id: { type: string, pattern: '^[0-9a-f]{32}$', nullable: true }
        visible: { type: boolean, default: false }
    DisplaySetupsSection:
      type: object
      description: Keyed by device id.
      additionalProperties: { $ref: '#/components/schemas/DisplaySetup' }
    DisplaySetup:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 24, nullable: true }
        layout:
          allOf: [{ $ref: '#/components/schemas/StageLayout' }]
          nullable: true
        mirrored: { type: boolean, default: false }
        identifyAt: { type: integer, format: int64, nullable: true }
    RundownSection:
      type: object
      properties:
        segments:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/Segment' }
    Segment:
      type: object
      required: [id, title]
      properties:
        id: { type: string, minLength: 1, maxLength: 12 }
        title: { type: string, minLength: 1, maxLength: 60 }
        durationMs: { type: integer, format: int64, nullable: true }
        firstPage: { type: integer, minimum: 1, maximum: 9999, nullable: true }
        pageTotal: { type: integer, minimum: 1, maximum: 9999, nullable: true }
    ProgressSection:
      type: object
      properties:
        currentSegmentId: { type: string, nullable: true }
        runs:
          type: object
          description: Actual times, keyed by segment id.
          additionalProperties: { $ref: '#/components/schemas/SegmentRun' }
    SegmentRun:
      type: object
      required: [startedAt, endedAt]
      properties:
        startedAt: { type: integer, format: int64 }
        endedAt: { type: integer, format: int64, nullable: true }
