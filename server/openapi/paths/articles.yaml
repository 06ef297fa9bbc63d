/articles:
  get:
    operationId: listArticles
    summary: List articles by topic, news by date, or the answers to a question by relevance
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - name: type
        in: query
        schema: { $ref: '../schemas/articles.yaml#/ArticleType' }
      - name: audience
        in: query
        schema: { $ref: '../schemas/articles.yaml#/ArticleAudience' }
      - name: topic
        in: query
        schema: { $ref: '../schemas/articles.yaml#/ArticleTopic' }
      - $ref: '../parameters.yaml#/City'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/articles.yaml#/ArticlePage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/articles/{id}:
  get:
    operationId: getArticle
    summary: Get one translation by its id, or the best translation by its slug
    security: []
    parameters:
      - name: id
        in: path
        required: true
        schema: { type: string, pattern: '^[a-z0-9-]{1,80}$' }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/articles.yaml#/Article' } } }
      default: { $ref: '../responses.yaml#/Error' }

/city-packs/{city}:
  get:
    operationId: getCityPack
    summary: Get the articles and the leading places of a city for offline use
    security: []
    parameters:
      - name: city
        in: path
        required: true
        schema: { $ref: '../schemas/places.yaml#/City' }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/articles.yaml#/CityPack' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/articles:
  get:
    operationId: listAllArticles
    summary: List all articles
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/articles.yaml#/ArticlePage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createArticle
    summary: Create an article
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/articles.yaml#/ArticleInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/articles/{id}:
  get:
    operationId: getArticleForEditing
    summary: Get an article for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/articles.yaml#/Article' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: updateArticle
    summary: Replace an article
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/articles.yaml#/ArticleInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteArticle
    summary: Delete an article
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
