import { Router } from 'express';
import * as controller from '../controllers/articleController.js';

export const articleRouter = Router();

articleRouter.get('/articles', controller.listArticles);
articleRouter.get('/articles/:id', controller.getArticle);
articleRouter.get('/city-packs/:city', controller.getCityPack);

articleRouter.get('/moderation/articles', controller.listAllArticles);
articleRouter.post('/moderation/articles', controller.createArticle);
articleRouter.get('/moderation/articles/:id', controller.getArticle);
articleRouter.put('/moderation/articles/:id', controller.updateArticle);
articleRouter.delete('/moderation/articles/:id', controller.deleteArticle);
