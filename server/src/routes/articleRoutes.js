import * as controller from '../controllers/articleController.js';

export function addArticleRoutes(router) {
  router.get('/articles', controller.listArticles);
  router.get('/articles/:id', controller.getArticle);
  router.get('/city-packs/:city', controller.getCityPack);

  router.get('/moderation/articles', controller.listAllArticles);
  router.post('/moderation/articles', controller.createArticle);
  router.get('/moderation/articles/:id', controller.getArticle);
  router.put('/moderation/articles/:id', controller.updateArticle);
  router.delete('/moderation/articles/:id', controller.deleteArticle);
}
