/members:
  get:
    operationId: searchMembers
    summary: Find members by name
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberPage' } } }
      default: { $ref: '#/components/responses/Error' }

/members/{id}:
  get:
    operationId: getMember
    summary: Get a member's profile
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberProfile' } } }
      default: { $ref: '#/components/responses/Error' }

/members/{id}/friendship:
  put:
    operationId: addFriend
    summary: Send or accept a friend request
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: removeFriend
    summary: Cancel or decline a request, or end a friendship
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/members/{id}/follow:
  put:
    operationId: followMember
    summary: Follow a member's public posts
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: unfollowMember
    summary: Stop following a member
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/members/{id}/block:
  put:
    operationId: blockMember
    summary: Block a member
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/me/relationships:
  get:
    operationId: listRelatedMembers
    summary: List friends, requests, followers or followed members by name
    parameters:
      - name: relation
        in: query
        required: true
        schema: { type: string, enum: [friends, requests, followers, following] }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberPage' } } }
      default: { $ref: '#/components/responses/Error' }

/me/suggestions:
  get:
    operationId: listSuggestedMembers
    summary: List members with public posts in the same city
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberPage' } } }
      default: { $ref: '#/components/responses/Error' }

/blocks:
  get:
    operationId: listBlocks
    summary: List own blocks, newest first
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/BlockPage' } } }
      default: { $ref: '#/components/responses/Error' }

/blocks/{id}:
  delete:
    operationId: deleteBlock
    summary: Delete an own block
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
