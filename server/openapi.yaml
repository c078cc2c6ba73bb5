openapi: 3.0.3
info:
  title: Stacktally sync API
  version: 1.0.0
  description: |
    Accounts, synced records and project logos.

    Every error is an RFC 9457 problem document with a stable `code`, and a request that gets a 4xx
    changes no synced data. String lengths count Unicode code points. No string may contain U+0000
    or an unpaired surrogate.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  /auth/code:
    post:
      operationId: requestCode
      summary: Send a sign-in code
      description: |
        The code has 6 digits, replaces the address's previous code, and is valid once, for
        10 minutes and 5 attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: 'The code is on its way, whether or not the account exists.' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session token
      description: Creates the account on first use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400':
          description: |
            `code_incorrect`: the user can try again. `code_expired`: the code is expired, used or
            out of attempts, and the user needs a new one. Also `invalid_email` and `invalid_request`.
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Sign out
      responses:
        '204': { description: The token is revoked. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with its sessions, records and files
      responses:
        '204': { description: Deleted. The next sign-in with this address gets a new `accountId`. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /sync:
    get:
      operationId: pullRecords
      summary: Read the records changed after a cursor
      description: |
        Start with `since=0` and no `generation`, then send back the `cursor` and `generation` of
        the last page. A page ends after `limit` records or about 4 MiB, so only `hasMore` tells
        whether the pull is complete.
      parameters:
        - name: since
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Cursor' }
        - name: generation
          in: query
          description: Required when `since` is not 0.
          schema: { $ref: '#/components/schemas/Generation' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 5000, default: 1000 }
      responses:
        '200':
          description: One page, in commit order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/StaleGeneration' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: pushRecords
      summary: Merge a batch of records
      description: |
        At most 500 records and 4 MiB (4,194,304 bytes), applied in one transaction. A record
        replaces the stored one only if its `(updatedAt, deviceId)` is greater, so a repeated push
        changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: The server holds each record, or a version that wins over it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/StaleGeneration' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422':
          description: |
            Nothing was stored; send the batch again without the records in `invalidRecords`.
            `invalid_records`: they break the schema or share an ID. `quota_exceeded`: they would
            take the account past 256 MiB of record JSON. Tombstones bypass the quota.
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: wipeRecords
      summary: Delete the account's records and files, and increment its generation
      parameters:
        - name: Idempotency-Key
          in: header
          required: true
          description: A key that this account has used before deletes nothing more.
          schema: { $ref: '#/components/schemas/IdempotencyKey' }
      responses:
        '204': { description: Wiped. Pull with `since=0` to get the new generation. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/events:
    get:
      operationId: streamEvents
      summary: WebSocket of cursor changes
      description: |
        A browser cannot set headers on a WebSocket, so the token is a subprotocol:
        `new WebSocket(url, ['stacktally.v1', 'bearer.' + token])`. The server selects
        `stacktally.v1`.

        The server sends a `SyncEvent` text message on connect and after each push or wipe that
        changes the account; changes in quick succession may share one message. It pings every
        30 seconds. It closes with 4401 when the session ends and with 1001 when it shuts down.
        The client sends no messages.
      security:
        - sessionSubprotocol: []
      responses:
        '101':
          description: Upgraded. Each message has this schema.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncEvent' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /files/{sha256}:
    parameters:
      - name: sha256
        in: path
        required: true
        description: SHA-256 of the file, in lowercase hexadecimal.
        schema: { $ref: '#/components/schemas/Sha256' }
    put:
      operationId: uploadFile
      summary: Store a project logo
      description: |
        PNG, JPEG or WebP up to 2 MiB; the server detects the format from the bytes. Idempotent.
        A file that no project's `logoUri` references is deleted 7 days after its last upload, so
        upload a logo before each push of a project that references it.
      parameters:
        - name: generation
          in: query
          description: When present and stale, the upload gets 409 and stores nothing.
          schema: { $ref: '#/components/schemas/Generation' }
      requestBody:
        required: true
        content:
          image/png: { schema: { type: string, format: binary } }
          image/jpeg: { schema: { type: string, format: binary } }
          image/webp: { schema: { type: string, format: binary } }
          application/octet-stream: { schema: { type: string, format: binary } }
      responses:
        '204': { description: Stored. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/StaleGeneration' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '415':
          description: '`unsupported_media_type`: the bytes are not PNG, JPEG or WebP.'
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        '422':
          description: '`hash_mismatch`, or `quota_exceeded` past 1,000 files.'
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: downloadFile
      summary: Read a project logo
      responses:
        '200':
          description: The file.
          content:
            image/png: { schema: { type: string, format: binary } }
            image/jpeg: { schema: { type: string, format: binary } }
            image/webp: { schema: { type: string, format: binary } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404':
          description: '`not_found`: this account has no such file in its current generation.'
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        default: { $ref: '#/components/responses/Failure' }

  /healthz:
    get:
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '204': { description: The process serves requests. }

  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness
      description: Depends on PostgreSQL only, since sync works without Redis and S3.
      security: []
      responses:
        '204': { description: PostgreSQL responds. }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      description: The `token` from `POST /auth/verify`. Valid for 180 days or until revoked.
    sessionSubprotocol:
      type: apiKey
      in: header
      name: Sec-WebSocket-Protocol
      description: '`stacktally.v1, bearer.<token>`'

  responses:
    BadRequest:
      description: '`invalid_request` or `invalid_email`; `detail` names the cause.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid, expired or revoked.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    StaleGeneration:
      description: '`stale_generation`: the account was wiped. `generation` holds the current value.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    TooLarge:
      description: '`payload_too_large`: too many bytes or records.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    RateLimited:
      description: '`rate_limited`: too many requests for this address or from this IP address.'
      headers:
        Retry-After:
          required: true
          description: Seconds until the limit resets.
          schema: { type: integer, minimum: 1 }
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Failure:
      description: 'Any other error. Retry `unavailable` (503) and `internal_error` (500) later.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string, description: 'The cause, for developers.' }
        generation: { $ref: '#/components/schemas/Generation' }
        invalidRecords:
          type: array
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/InvalidRecord' }
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - code_incorrect
        - code_expired
        - unauthorized
        - not_found
        - method_not_allowed
        - stale_generation
        - payload_too_large
        - unsupported_media_type
        - invalid_records
        - hash_mismatch
        - quota_exceeded
        - rate_limited
        - internal_error
        - unavailable
    InvalidRecord:
      type: object
      additionalProperties: false
      required: [index, id, reason]
      properties:
        index: { type: integer, description: Index in the request's `records`. }
        id: { type: string, description: Empty when the record has no string `id`. }
        reason: { type: string }

    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    VerifyRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{6}$' }
    Session:
      type: object
      additionalProperties: false
      required: [token, accountId]
      properties:
        token: { type: string }
        accountId: { $ref: '#/components/schemas/Uuid' }
    PullResponse:
      type: object
      additionalProperties: false
      required: [records, cursor, hasMore, generation]
      properties:
        records:
          type: array
          maxItems: 5000
          items: { $ref: '#/components/schemas/SyncRecord' }
        cursor: { $ref: '#/components/schemas/Cursor' }
        hasMore: { type: boolean }
        generation: { $ref: '#/components/schemas/Generation' }
    PushRequest:
      type: object
      additionalProperties: false
      required: [generation, records]
      properties:
        generation: { $ref: '#/components/schemas/Generation' }
        records:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/SyncRecord' }
    PushResponse:
      type: object
      additionalProperties: false
      required: [appliedCount]
      properties:
        appliedCount: { type: integer, description: Records that were new or won over the stored version. }
    SyncEvent:
      type: object
      additionalProperties: false
      required: [cursor, generation]
      properties:
        cursor: { $ref: '#/components/schemas/Cursor' }
        generation: { $ref: '#/components/schemas/Generation' }

    Email: { type: string, description: 'Trimmed and case-folded by the server; at most 254 bytes.' }
    IdempotencyKey: { type: string, pattern: '^[!-~]{1,128}$' }
    Sha256: { type: string, pattern: '^[0-9a-f]{64}$' }
    Cursor:
      description: Server-assigned timestamp, strictly increasing within an account.
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991
    Generation:
      description: Starts at 1; each wipe increments it.
      type: integer
      format: int64
      minimum: 1
    Uuid: { type: string, pattern: &uuid '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$' }
    NullableUuid: { type: string, nullable: true, pattern: *uuid }
    DeviceId:
      description: 1 to 64 printable ASCII characters, compared bytewise.
      type: string
      minLength: 1
      maxLength: 64
      pattern: '^[ -~]*$'
    Instant:
      description: Epoch milliseconds.
      type: integer
      format: int64
      minimum: 0
      maximum: 8640000000000000
    CalendarDate: { type: string, format: date, description: YYYY-MM-DD }
    NullableCalendarDate: { type: string, format: date, nullable: true, description: YYYY-MM-DD }
    Name: { type: string, minLength: 1, maxLength: 80 }
    Tags:
      type: array
      maxItems: 30
      items: { type: string, minLength: 1, maxLength: 40 }
    AmountMinor: { type: integer, format: int64, minimum: 0, maximum: 10000000000000 }
    Currency: { type: string, pattern: '^[A-Z]{3}$' }

    SyncRecord:
      x-go-type: jsontext.Value
      x-go-type-import: { path: github.com/go-json-experiment/json/jsontext }
      oneOf:
        - $ref: '#/components/schemas/LiveRecord'
        - $ref: '#/components/schemas/Tombstone'
    RecordType:
      type: string
      enum:
        - project
        - catalogService
        - projectService
        - environment
        - envGroup
        - variable
        - instance
        - connection
        - credential
        - credentialValue
        - plan
        - payment
    Tombstone:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [true] }
    LiveRecord:
      oneOf:
        - $ref: '#/components/schemas/ProjectRecord'
        - $ref: '#/components/schemas/CatalogServiceRecord'
        - $ref: '#/components/schemas/ProjectServiceRecord'
        - $ref: '#/components/schemas/EnvironmentRecord'
        - $ref: '#/components/schemas/EnvGroupRecord'
        - $ref: '#/components/schemas/VariableRecord'
        - $ref: '#/components/schemas/InstanceRecord'
        - $ref: '#/components/schemas/ConnectionRecord'
        - $ref: '#/components/schemas/CredentialRecord'
        - $ref: '#/components/schemas/CredentialValueRecord'
        - $ref: '#/components/schemas/PlanRecord'
        - $ref: '#/components/schemas/PaymentRecord'

    ProjectRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [project] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/ProjectData' }
    ProjectData:
      type: object
      additionalProperties: false
      required: [name, description, category, tags, links, createdAt]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        description: { type: string, maxLength: 2000 }
        category: { type: string, maxLength: 40 }
        tags: { $ref: '#/components/schemas/Tags' }
        logoUri:
          description: References the file at `/files/{sha256}`.
          type: string
          nullable: true
          pattern: '^logos/[0-9a-f]{64}\.(png|jpg|webp)$'
        links:
          type: array
          maxItems: 30
          items: { $ref: '#/components/schemas/ProjectLink' }
        templateId: { type: string, nullable: true, maxLength: 40 }
        createdAt: { $ref: '#/components/schemas/Instant' }
    ProjectLink:
      type: object
      additionalProperties: false
      required: [label, url]
      properties:
        label: { type: string, maxLength: 80 }
        url: { type: string, maxLength: 2048 }

    CatalogServiceRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [catalogService] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/CatalogServiceData' }
    CatalogServiceData:
      type: object
      additionalProperties: false
      required: [name, category, isCustom]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        category:
          type: string
          enum: [language, framework, cloud, database, vps, ai, payments, monitoring, other]
        iconKey: { type: string, nullable: true, maxLength: 80 }
        isCustom: { type: boolean }

    ProjectServiceRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [projectService] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/ProjectServiceData' }
    ProjectServiceData:
      type: object
      additionalProperties: false
      required: [projectId, catalogServiceId, notes, createdAt]
      properties:
        projectId: { $ref: '#/components/schemas/Uuid' }
        catalogServiceId: { type: string, maxLength: 80 }
        notes: { type: string, maxLength: 10000 }
        createdAt: { $ref: '#/components/schemas/Instant' }

    EnvironmentRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [environment] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/EnvironmentData' }
    EnvironmentData:
      type: object
      additionalProperties: false
      required: [projectId, name, order]
      properties:
        projectId: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        order: { type: integer, format: int64, minimum: -9007199254740991, maximum: 9007199254740991 }

    EnvGroupRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [envGroup] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/EnvGroupData' }
    EnvGroupData:
      type: object
      additionalProperties: false
      required: [environmentId, name]
      properties:
        environmentId: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        order: { type: integer, format: int64, minimum: -9007199254740991, maximum: 9007199254740991 }

    VariableRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [variable] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/VariableData' }
    VariableData:
      type: object
      additionalProperties: false
      required: [envGroupId, key, value]
      properties:
        envGroupId: { $ref: '#/components/schemas/Uuid' }
        projectServiceId: { $ref: '#/components/schemas/NullableUuid' }
        key: { type: string, maxLength: 256, pattern: '^[A-Z_][A-Z0-9_]*$' }
        value: { type: string, maxLength: 65536 }
        credentialId: { $ref: '#/components/schemas/NullableUuid' }

    InstanceRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [instance] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/InstanceData' }
    InstanceData:
      type: object
      additionalProperties: false
      required: [environmentId, name]
      properties:
        environmentId: { $ref: '#/components/schemas/Uuid' }
        projectServiceId: { $ref: '#/components/schemas/NullableUuid' }
        name: { $ref: '#/components/schemas/Name' }
        host: { type: string, nullable: true, maxLength: 255 }
        region: { type: string, nullable: true, maxLength: 80 }

    ConnectionRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [connection] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/ConnectionData' }
    ConnectionData:
      type: object
      additionalProperties: false
      required: [fromInstanceId, toInstanceId]
      properties:
        fromInstanceId: { $ref: '#/components/schemas/Uuid' }
        toInstanceId: { $ref: '#/components/schemas/Uuid' }
        label: { type: string, nullable: true, maxLength: 80 }

    CredentialRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [credential] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/CredentialData' }
    CredentialData:
      type: object
      additionalProperties: false
      required: [name, tags, remindDaysBefore, aiAccess, createdAt]
      properties:
        projectId: { $ref: '#/components/schemas/NullableUuid' }
        projectServiceId: { $ref: '#/components/schemas/NullableUuid' }
        name: { type: string, minLength: 1, maxLength: 256 }
        tags: { $ref: '#/components/schemas/Tags' }
        expiresAt: { $ref: '#/components/schemas/NullableCalendarDate' }
        remindDaysBefore: { type: integer, minimum: 0, maximum: 365 }
        aiAccess: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }

    CredentialValueRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [credentialValue] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/CredentialValueData' }
    CredentialValueData:
      type: object
      additionalProperties: false
      required: [credentialId, version, keyId, cipherText, iv, authTag]
      properties:
        credentialId: { $ref: '#/components/schemas/Uuid' }
        version: { type: integer, format: int64, minimum: 0, maximum: 9007199254740991 }
        keyId: { type: string, minLength: 1, maxLength: 64 }
        cipherText: { type: string, format: byte, maxLength: 360000 }
        iv: { type: string, format: byte, minLength: 1, maxLength: 64 }
        authTag: { type: string, format: byte, minLength: 1, maxLength: 64 }

    PlanRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [plan] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/PlanData' }
    PlanData:
      type: object
      additionalProperties: false
      required: [projectServiceId, name, amountMinor, currency, period, startDate]
      properties:
        projectServiceId: { $ref: '#/components/schemas/Uuid' }
        name: { type: string, maxLength: 80 }
        amountMinor: { $ref: '#/components/schemas/AmountMinor' }
        currency: { $ref: '#/components/schemas/Currency' }
        period: { type: string, enum: [week, month, quarter, year] }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        endDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        priceChanges:
          type: array
          nullable: true
          maxItems: 200
          items: { $ref: '#/components/schemas/PriceChange' }
        remindDaysBefore: { type: integer, nullable: true, minimum: 0, maximum: 365 }
    PriceChange:
      type: object
      additionalProperties: false
      required: [effectiveDate, amountMinor]
      properties:
        effectiveDate: { $ref: '#/components/schemas/CalendarDate' }
        amountMinor: { $ref: '#/components/schemas/AmountMinor' }

    PaymentRecord:
      type: object
      additionalProperties: false
      required: [type, id, updatedAt, deviceId, deleted, data]
      properties:
        type: { type: string, enum: [payment] }
        id: { $ref: '#/components/schemas/Uuid' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deleted: { type: boolean, enum: [false] }
        data: { $ref: '#/components/schemas/PaymentData' }
    PaymentData:
      type: object
      additionalProperties: false
      required: [projectServiceId, amountMinor, currency, paidOn, kind, note]
      properties:
        planId: { $ref: '#/components/schemas/NullableUuid' }
        projectServiceId: { $ref: '#/components/schemas/Uuid' }
        amountMinor: { $ref: '#/components/schemas/AmountMinor' }
        currency: { $ref: '#/components/schemas/Currency' }
        paidOn: { $ref: '#/components/schemas/CalendarDate' }
        kind: { type: string, enum: [payment, purchase, usage] }
        note: { type: string, maxLength: 2000 }
