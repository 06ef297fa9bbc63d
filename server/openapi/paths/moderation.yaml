/moderation/counts:
  get:
    operationId: countQueueItems
    summary: Count the items that wait in each queue
    security: [{ moderator: [] }]
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/moderation.yaml#/QueueCounts' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/revisions:
  get:
    operationId: listPendingRevisions
    summary: List new listings and edits that wait for review
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          {
            application/json: { schema: { $ref: '../schemas/business.yaml#/ListingRevisionPage' } },
          }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/revisions/{id}/approve:
  post:
    operationId: approveRevision
    summary: Publish a new listing or an edit
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/revisions/{id}/reject:
  post:
    operationId: rejectRevision
    summary: Reject a new listing or an edit
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/common.yaml#/ReasonInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/claims:
  get:
    operationId: listPendingClaims
    summary: List claims that wait for review
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/business.yaml#/ClaimPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/claims/{id}/approve:
  post:
    operationId: approveClaim
    summary: Make the claimant the listing's owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/claims/{id}/reject:
  post:
    operationId: rejectClaim
    summary: Reject a claim
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/common.yaml#/ReasonInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/listings:
  get:
    operationId: listOwnerlessListings
    summary: List public listings that have no owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/City'
      - $ref: '../parameters.yaml#/Category'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/listings.yaml#/ListingPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createOwnerlessListing
    summary: Publish a listing with no owner
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/business.yaml#/ListingInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/listings/{id}:
  get:
    operationId: getOwnerlessListing
    summary: Get the editable fields of a listing with no owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/business.yaml#/ListingDetails' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: updateOwnerlessListing
    summary: Edit a listing with no owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/business.yaml#/ListingInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteOwnerlessListing
    summary: Delete a listing with no owner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
