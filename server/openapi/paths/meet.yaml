/meet/profile:
  get:
    operationId: getMeetProfile
    summary: Get the own Meet profile
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/meet.yaml#/MeetProfileResult' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: saveMeetProfile
    summary: Create or replace the own Meet profile
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/meet.yaml#/MeetProfileInput' } } }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/meet.yaml#/MeetProfileResult' } } }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteMeetProfile
    summary: Delete the own Meet profile with its matches
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/meet/cards:
  get:
    operationId: listMeetCards
    summary: List compatible profiles that have no swipe yet
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/meet.yaml#/MeetCardPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/meet/cards/{id}/block:
  put:
    operationId: blockMeetProfile
    summary: Block the member who owns a Meet profile
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/meet/swipes:
  post:
    operationId: recordSwipe
    summary: Like or skip a profile
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/meet.yaml#/SwipeInput' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/meet.yaml#/SwipeResult' } } }
      default: { $ref: '../responses.yaml#/Error' }

/meet/matches:
  get:
    operationId: listMatches
    summary: List matches, newest first
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/meet.yaml#/MatchPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/meet/matches/{id}:
  delete:
    operationId: deleteMatch
    summary: End the match with this conversation id, and delete the conversation
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
