/ads/banners:
  get:
    operationId: listBanners
    summary: List at most 10 banners that run today, in a random order
    security: []
    parameters:
      - $ref: '#/components/parameters/City'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/BannerList' } } }
      default: { $ref: '#/components/responses/Error' }

/ads/banners/{id}/views:
  post:
    operationId: countBannerView
    summary: Count a view of a banner
    security: []
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/ads/banners/{id}/taps:
  post:
    operationId: countBannerTap
    summary: Count a tap on a banner
    security: []
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/banners:
  get:
    operationId: listAllBanners
    summary: List all banners
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/BannerCampaignPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createBanner
    summary: Create a banner
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/BannerInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/banners/{id}:
  get:
    operationId: getBanner
    summary: Get a banner for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/BannerCampaign' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: updateBanner
    summary: Replace a banner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/BannerInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteBanner
    summary: Delete a banner
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
