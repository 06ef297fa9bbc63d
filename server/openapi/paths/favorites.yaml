/favorites:
  get:
    operationId: listFavoriteKeys
    summary: List the ids of all own favorites, at most 2,000
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/FavoriteKeyList' } } }
      default: { $ref: '#/components/responses/Error' }

/favorites/listings:
  get:
    operationId: listFavoriteListings
    summary: List saved listings, newest first
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/FavoriteListingPage' } } }
      default: { $ref: '#/components/responses/Error' }

/favorites/events:
  get:
    operationId: listFavoriteEvents
    summary: List saved events, newest first
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/FavoriteEventPage' } } }
      default: { $ref: '#/components/responses/Error' }

/favorites/{targetType}/{id}:
  put:
    operationId: addFavorite
    summary: Save a target
    parameters:
      - name: targetType
        in: path
        required: true
        schema: { $ref: '#/components/schemas/FavoriteTargetType' }
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: removeFavorite
    summary: Remove a saved target
    parameters:
      - name: targetType
        in: path
        required: true
        schema: { $ref: '#/components/schemas/FavoriteTargetType' }
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/favorites/{targetType}/{id}/seen:
  post:
    operationId: markFavoriteSeen
    summary: Clear the update badge
    parameters:
      - name: targetType
        in: path
        required: true
        schema: { $ref: '#/components/schemas/FavoriteTargetType' }
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
