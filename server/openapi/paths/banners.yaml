/ads/banners:
  get:
    operationId: listBanners
    summary: List at most 10 banners that run today, in a random order
    security: []
    parameters:
      - $ref: '../parameters.yaml#/City'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/banners.yaml#/BannerList' } } }
      default: { $ref: '../responses.yaml#/Error' }

/ads/banners/{id}/views:
  post:
    operationId: countBannerView
    summary: Count a view of a banner
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/ads/banners/{id}/taps:
  post:
    operationId: countBannerTap
    summary: Count a tap on a banner
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/banners:
  get:
    operationId: listAllBanners
    summary: List all banners
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/banners.yaml#/BannerCampaignPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createBanner
    summary: Create a banner
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/banners.yaml#/BannerInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/banners/{id}:
  get:
    operationId: getBanner
    summary: Get a banner for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/banners.yaml#/BannerCampaign' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: updateBanner
    summary: Replace a banner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/banners.yaml#/BannerInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteBanner
    summary: Delete a banner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
