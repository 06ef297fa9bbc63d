/posts:
  get:
    operationId: listFeedPosts
    summary: List the posts of the member, friends and followed members, newest first
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/posts.yaml#/PostPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createPost
    summary: Publish text with up to 10 photos or one video
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/posts.yaml#/PostInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/posts.yaml#/Post' } } }
      default: { $ref: '../responses.yaml#/Error' }

/posts/{id}:
  get:
    operationId: getPost
    summary: Get a post
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/posts.yaml#/Post' } } }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deletePost
    summary: Delete an own post
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/posts/{id}/like:
  put:
    operationId: likePost
    summary: Like a post
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: unlikePost
    summary: Remove an own like
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/posts/{id}/comments:
  get:
    operationId: listComments
    summary: List a post's comments, newest first
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/posts.yaml#/CommentPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createComment
    summary: Comment on a post
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/posts.yaml#/CommentInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/posts.yaml#/Comment' } } }
      default: { $ref: '../responses.yaml#/Error' }

/comments/{id}:
  delete:
    operationId: deleteComment
    summary: Delete an own comment, or a comment on an own post
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/members/{id}/posts:
  get:
    operationId: listMemberPosts
    summary: List one member's posts, newest first
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/posts.yaml#/PostPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
