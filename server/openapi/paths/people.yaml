/members:
  get:
    operationId: searchMembers
    summary: Find members by name
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/people.yaml#/MemberPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/members/{id}:
  get:
    operationId: getMember
    summary: Get a member's profile
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/people.yaml#/MemberProfile' } } }
      default: { $ref: '../responses.yaml#/Error' }

/members/{id}/friendship:
  put:
    operationId: addFriend
    summary: Send or accept a friend request
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: removeFriend
    summary: Cancel or decline a request, or end a friendship
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/members/{id}/follow:
  put:
    operationId: followMember
    summary: Follow a member's public posts
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: unfollowMember
    summary: Stop following a member
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/members/{id}/block:
  put:
    operationId: blockMember
    summary: Block a member
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/me/relationships:
  get:
    operationId: listRelatedMembers
    summary: List friends, requests, followers or followed members by name
    parameters:
      - name: relation
        in: query
        required: true
        schema: { type: string, enum: [friends, requests, followers, following] }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/people.yaml#/MemberPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/me/suggestions:
  get:
    operationId: listSuggestedMembers
    summary: List members with public posts in the same city
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/people.yaml#/MemberPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/blocks:
  get:
    operationId: listBlocks
    summary: List own blocks, newest first
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/people.yaml#/BlockPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/blocks/{id}:
  delete:
    operationId: deleteBlock
    summary: Delete an own block
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
