/articles:
  get:
    operationId: listArticles
    summary: List articles by topic, news by date, or the answers to a question by relevance
    security: []
    parameters:
      - $ref: '#/components/parameters/Query'
      - name: type
        in: query
        schema: { $ref: '#/components/schemas/ArticleType' }
      - name: audience
        in: query
        schema: { $ref: '#/components/schemas/ArticleAudience' }
      - name: topic
        in: query
        schema: { $ref: '#/components/schemas/ArticleTopic' }
      - $ref: '#/components/parameters/City'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ArticlePage' } } }
      default: { $ref: '#/components/responses/Error' }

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
        content: { application/json: { schema: { $ref: '#/components/schemas/Article' } } }
      default: { $ref: '#/components/responses/Error' }

/city-packs/{city}:
  get:
    operationId: getCityPack
    summary: Get the articles and the leading places of a city for offline use
    security: []
    parameters:
      - name: city
        in: path
        required: true
        schema: { $ref: '#/components/schemas/City' }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/CityPack' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/articles:
  get:
    operationId: listAllArticles
    summary: List all articles
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ArticlePage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createArticle
    summary: Create an article
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ArticleInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/articles/{id}:
  get:
    operationId: getArticleForEditing
    summary: Get an article for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Article' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: updateArticle
    summary: Replace an article
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ArticleInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteArticle
    summary: Delete an article
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
