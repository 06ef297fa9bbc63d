/ads:
  get:
    operationId: listAds
    summary: List active classified ads, latest first
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/City'
      - name: category
        in: query
        schema: { $ref: '../schemas/ads.yaml#/AdCategory' }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/AdPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createAd
    summary: Submit an ad for review
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/AdInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/Ad' } } }
      default: { $ref: '../responses.yaml#/Error' }

/ads/{id}:
  get:
    operationId: getAd
    summary: Get an ad. Only its seller and moderators see one that is not active.
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/Ad' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: reviseAd
    summary: Edit an own ad, which returns it to review
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/AdInput' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/Ad' } } }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteAd
    summary: Delete an own ad
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/ads/{id}/sold:
  post:
    operationId: markAdSold
    summary: Mark an own ad as sold
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/Ad' } } }
      default: { $ref: '../responses.yaml#/Error' }

/ads/{id}/renew:
  post:
    operationId: renewAd
    summary: Publish an approved ad for 30 days from now
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/Ad' } } }
      default: { $ref: '../responses.yaml#/Error' }

/me/ads:
  get:
    operationId: listOwnAds
    summary: List the member's ads in every status
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/AdPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/ads:
  get:
    operationId: listPendingAds
    summary: List ads that wait for review
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/AdPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/ads/{id}/approve:
  post:
    operationId: approveAd
    summary: Publish an ad for 30 days
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/ads.yaml#/AdApproval' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/ads/{id}/reject:
  post:
    operationId: rejectAd
    summary: Reject an ad
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/common.yaml#/ReasonInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
