/ads:
  get:
    operationId: listAds
    summary: List active classified ads, latest first
    security: []
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/City'
      - name: category
        in: query
        schema: { $ref: '#/components/schemas/AdCategory' }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/AdPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createAd
    summary: Submit an ad for review
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/AdInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/Ad' } } }
      default: { $ref: '#/components/responses/Error' }

/ads/{id}:
  get:
    operationId: getAd
    summary: Get an ad. Only its seller and moderators see one that is not active.
    security: []
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Ad' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: reviseAd
    summary: Edit an own ad, which returns it to review
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/AdInput' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Ad' } } }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteAd
    summary: Delete an own ad
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/ads/{id}/sold:
  post:
    operationId: markAdSold
    summary: Mark an own ad as sold
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Ad' } } }
      default: { $ref: '#/components/responses/Error' }

/ads/{id}/renew:
  post:
    operationId: renewAd
    summary: Publish an approved ad for 30 days from now
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Ad' } } }
      default: { $ref: '#/components/responses/Error' }

/me/ads:
  get:
    operationId: listOwnAds
    summary: List the member's ads in every status
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/AdPage' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/ads:
  get:
    operationId: listPendingAds
    summary: List ads that wait for review
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/AdPage' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/ads/{id}/approve:
  post:
    operationId: approveAd
    summary: Publish an ad for 30 days
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/AdApproval' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/ads/{id}/reject:
  post:
    operationId: rejectAd
    summary: Reject an ad
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
