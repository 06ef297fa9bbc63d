/moderation/counts:
  get:
    operationId: countQueueItems
    summary: Count the items that wait in each queue
    security: [{ moderator: [] }]
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/QueueCounts' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/revisions:
  get:
    operationId: listPendingRevisions
    summary: List new listings and edits that wait for review
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ListingRevisionPage' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/revisions/{id}/approve:
  post:
    operationId: approveRevision
    summary: Publish a new listing or an edit
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/revisions/{id}/reject:
  post:
    operationId: rejectRevision
    summary: Reject a new listing or an edit
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/claims:
  get:
    operationId: listPendingClaims
    summary: List claims that wait for review
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ClaimPage' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/claims/{id}/approve:
  post:
    operationId: approveClaim
    summary: Make the claimant the listing's owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/claims/{id}/reject:
  post:
    operationId: rejectClaim
    summary: Reject a claim
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/listings:
  get:
    operationId: listOwnerlessListings
    summary: List public listings that have no owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/City'
      - $ref: '#/components/parameters/Category'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createOwnerlessListing
    summary: Publish a listing with no owner
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ListingInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/listings/{id}:
  get:
    operationId: getOwnerlessListing
    summary: Get the editable fields of a listing with no owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingDetails' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: updateOwnerlessListing
    summary: Edit a listing with no owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ListingInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteOwnerlessListing
    summary: Delete a listing with no owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
