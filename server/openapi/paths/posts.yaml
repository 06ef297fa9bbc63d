/posts:
  get:
    operationId: listFeedPosts
    summary: List the posts of the member, friends and followed members, newest first
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createPost
    summary: Publish text with up to 10 photos or one video
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/PostInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
      default: { $ref: '#/components/responses/Error' }

/posts/{id}:
  get:
    operationId: getPost
    summary: Get a post
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deletePost
    summary: Delete an own post
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/posts/{id}/like:
  put:
    operationId: likePost
    summary: Like a post
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: unlikePost
    summary: Remove an own like
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/posts/{id}/comments:
  get:
    operationId: listComments
    summary: List a post's comments, newest first
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/CommentPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createComment
    summary: Comment on a post
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/CommentInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/Comment' } } }
      default: { $ref: '#/components/responses/Error' }

/comments/{id}:
  delete:
    operationId: deleteComment
    summary: Delete an own comment, or a comment on an own post
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/members/{id}/posts:
  get:
    operationId: listMemberPosts
    summary: List one member's posts, newest first
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } }
      default: { $ref: '#/components/responses/Error' }
