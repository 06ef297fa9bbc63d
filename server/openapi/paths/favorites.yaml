/favorites:
  get:
    operationId: listFavoriteKeys
    summary: List the ids of all own favorites, at most 2,000
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/favorites.yaml#/FavoriteKeyList' } } }
      default: { $ref: '../responses.yaml#/Error' }

/favorites/listings:
  get:
    operationId: listFavoriteListings
    summary: List saved listings, newest first
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          {
            application/json:
              { schema: { $ref: '../schemas/favorites.yaml#/FavoriteListingPage' } },
          }
      default: { $ref: '../responses.yaml#/Error' }

/favorites/events:
  get:
    operationId: listFavoriteEvents
    summary: List saved events, newest first
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/events.yaml#/FavoriteEventPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/favorites/{targetType}/{id}:
  put:
    operationId: addFavorite
    summary: Save a target
    parameters:
      - name: targetType
        in: path
        required: true
        schema: { $ref: '../schemas/favorites.yaml#/FavoriteTargetType' }
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: removeFavorite
    summary: Remove a saved target
    parameters:
      - name: targetType
        in: path
        required: true
        schema: { $ref: '../schemas/favorites.yaml#/FavoriteTargetType' }
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/favorites/{targetType}/{id}/seen:
  post:
    operationId: markFavoriteSeen
    summary: Clear the update badge
    parameters:
      - name: targetType
        in: path
        required: true
        schema: { $ref: '../schemas/favorites.yaml#/FavoriteTargetType' }
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
