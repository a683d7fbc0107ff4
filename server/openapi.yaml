openapi: 3.1.0
info:
  title: Dapple API
  version: 1.0.0
  description: >-
    Sends skin photos and chat messages to a language model and applies safety rules to its output.
    The server stores no photo, analysis or chat text. Text lengths count Unicode code points.
servers:
  - url: /
security: []

paths:
  /analyze:
    post:
      operationId: analyzePhoto
      summary: Analyze a photo of a skin bump
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnalyzeRequest' }
      responses:
        '200':
          description: The analysis, with the safety rules applied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Analysis' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/UnusableOutput' }
        '429': { $ref: '#/components/responses/LimitReached' }
        '502': { $ref: '#/components/responses/ProviderError' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '504': { $ref: '#/components/responses/ModelTimeout' }
        default: { $ref: '#/components/responses/OtherError' }

  /chat:
    post:
      operationId: sendChatMessage
      summary: Get the assistant's reply to a conversation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatRequest' }
      responses:
        '200':
          description: The reply. The app adds the disclaimer line for display.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/UnusableOutput' }
        '429': { $ref: '#/components/responses/LimitReached' }
        '502': { $ref: '#/components/responses/ProviderError' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '504': { $ref: '#/components/responses/ModelTimeout' }
        default: { $ref: '#/components/responses/OtherError' }

  /reports:
    post:
      operationId: reportContent
      summary: Report an analysis or a chat reply
      description: Increments a daily count. The request carries no content.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '204':
          description: The report was counted.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '429': { $ref: '#/components/responses/LimitReached' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/OtherError' }

  /health:
    get:
      operationId: getHealth
      summary: Check that the process is alive
      responses:
        '200': { $ref: '#/components/responses/Ok' }

  /ready:
    get:
      operationId: getReadiness
      summary: Check that the database is reachable
      responses:
        '200': { $ref: '#/components/responses/Ok' }
        '503': { $ref: '#/components/responses/Unavailable' }

components:
  schemas:
    AnonymousUserId:
      description: A random UUID that the app generates once per installation.
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'

    AnalyzeRequest:
      type: object
      additionalProperties: false
      required: [anonymousUserId, imageBase64]
      properties:
        anonymousUserId: { $ref: '#/components/schemas/AnonymousUserId' }
        imageBase64:
          description: >-
            A JPEG in padded standard base64, without line breaks or a `data:` prefix. At most
            2 MiB decoded and 1024 px on its long edge.
          type: string

    Analysis:
      description: When `notSkin` is true, the other fields describe nothing and are not shown.
      type: object
      additionalProperties: false
      required:
        - bumpType
        - confidence
        - severity
        - summary
        - causes
        - triggers
        - healingTimeline
        - seeProfessional
        - professionalReason
        - productSuggestions
        - notSkin
      properties:
        bumpType:
          description: The likely type of bump.
          type: string
          maxLength: 60
        confidence:
          type: string
          enum: [low, medium, high]
        severity:
          type: string
          enum: [mild, moderate, severe]
        summary:
          type: string
          maxLength: 400
        causes:
          description: Common causes, one sentence each.
          type: array
          maxItems: 4
          items: { type: string, maxLength: 160 }
        triggers:
          description: Common triggers, as short chip labels.
          type: array
          maxItems: 6
          items: { type: string, maxLength: 30 }
        healingTimeline:
          type: string
          maxLength: 300
        seeProfessional:
          type: boolean
        professionalReason:
          description: >-
            Why to see a professional when `seeProfessional` is true; otherwise when it would be
            worth seeing one.
          type: string
          maxLength: 300
        productSuggestions:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/ProductSuggestion' }
        notSkin:
          type: boolean

    ProductSuggestion:
      description: >-
        `category` and `keyIngredient` come from the server's catalog. They are not enums here, so
        that an analysis stored on a phone stays valid when the catalog changes.
      type: object
      additionalProperties: false
      required: [category, keyIngredient, reason, usageTip]
      properties:
        category: { type: string, maxLength: 60 }
        keyIngredient: { type: string, maxLength: 60 }
        reason: { type: string, maxLength: 200 }
        usageTip: { type: string, maxLength: 200 }

    ChatRequest:
      type: object
      additionalProperties: false
      required: [anonymousUserId, messages]
      properties:
        anonymousUserId: { $ref: '#/components/schemas/AnonymousUserId' }
        messages:
          description: The conversation, oldest first. The last message is from the user.
          type: array
          minItems: 1
          maxItems: 20
          items: { $ref: '#/components/schemas/ChatMessage' }
        analysis: { $ref: '#/components/schemas/Analysis' }

    ChatMessage:
      oneOf:
        - $ref: '#/components/schemas/UserMessage'
        - $ref: '#/components/schemas/AssistantMessage'

    UserMessage:
      type: object
      additionalProperties: false
      required: [role, text]
      properties:
        role: { type: string, enum: [user] }
        text: { type: string, minLength: 1, maxLength: 1000 }

    AssistantMessage:
      type: object
      additionalProperties: false
      required: [role, text]
      properties:
        role: { type: string, enum: [assistant] }
        text: { $ref: '#/components/schemas/AssistantText' }

    AssistantText:
      description: Plain text without links or the disclaimer line.
      type: string
      minLength: 1
      maxLength: 2000

    ChatResponse:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/AssistantText' }

    ReportRequest:
      type: object
      additionalProperties: false
      required: [anonymousUserId, contentType, reason]
      properties:
        anonymousUserId: { $ref: '#/components/schemas/AnonymousUserId' }
        contentType:
          type: string
          enum: [analysis, chat_message]
        reason:
          type: string
          enum: [inaccurate, unsafe, offensive, other]

    Status:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    Problem:
      description: RFC 9457 problem details. Clients branch on `code`; `detail` is for developers.
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
        code:
          type: string
          enum:
            - invalid_request
            - invalid_image
            - not_found
            - method_not_allowed
            - image_too_large
            - request_too_large
            - unsupported_media_type
            - unreadable_output
            - model_refused
            - user_limit_reached
            - ip_limit_reached
            - global_limit_reached
            - internal_error
            - provider_error
            - overloaded
            - database_unavailable
            - model_timeout

  responses:
    Ok:
      description: The check passed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Status' }
    InvalidRequest:
      description: '`invalid_request`, or `invalid_image` for bad base64 or a file that is not a JPEG.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    TooLarge:
      description: '`image_too_large` (bytes or dimensions) or `request_too_large`.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    UnusableOutput:
      description: '`unreadable_output` or `model_refused`.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    LimitReached:
      description: '`user_limit_reached`, `ip_limit_reached` or `global_limit_reached`.'
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          schema: { type: integer, minimum: 1 }
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    ProviderError:
      description: '`provider_error`: the model provider failed or could not be reached.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Unavailable:
      description: '`overloaded` or `database_unavailable`.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    ModelTimeout:
      description: '`model_timeout`: the model did not answer before the deadline.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    OtherError:
      description: '`method_not_allowed`, `unsupported_media_type` or `internal_error`.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
