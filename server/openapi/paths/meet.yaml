/meet/profile:
  get:
    operationId: getMeetProfile
    summary: Get the own Meet profile
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/MeetProfileResult' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: saveMeetProfile
    summary: Create or replace the own Meet profile
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/MeetProfileInput' } } }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/MeetProfileResult' } } }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteMeetProfile
    summary: Delete the own Meet profile with its matches
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/meet/cards:
  get:
    operationId: listMeetCards
    summary: List compatible profiles that have no swipe yet
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/MeetCardPage' } } }
      default: { $ref: '#/components/responses/Error' }

/meet/cards/{id}/block:
  put:
    operationId: blockMeetProfile
    summary: Block the member who owns a Meet profile
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/meet/swipes:
  post:
    operationId: recordSwipe
    summary: Like or skip a profile
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/SwipeInput' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/SwipeResult' } } }
      default: { $ref: '#/components/responses/Error' }

/meet/matches:
  get:
    operationId: listMatches
    summary: List matches, newest first
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/MatchPage' } } }
      default: { $ref: '#/components/responses/Error' }

/meet/matches/{id}:
  delete:
    operationId: deleteMatch
    summary: End the match with this conversation id, and delete the conversation
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
