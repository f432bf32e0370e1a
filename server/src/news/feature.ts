import { newsApi } from '@textile/contract';
import type { Feature } from '../feature';
import { listNews, loadNews, loadPublishedNews } from './read';
import { createNews, editNews, publishNews, unpublishNews } from './write';

export const news: Feature = {
  routes(api, ctx) {
    api.route(newsApi.list, ({ query }) => listNews(ctx, 'published', query));
    api.route(newsApi.get, ({ params }) => loadPublishedNews(ctx, params.id));

    api.route(newsApi.editorList, ({ query }) => listNews(ctx, 'all', query));
    api.route(newsApi.editorGet, ({ params }) => loadNews(ctx, ctx.db, params.id));
    api.route(newsApi.create, ({ caller, body }) => createNews(ctx, caller.userId, body));
    api.route(newsApi.edit, ({ caller, params, body }) => editNews(ctx, caller.userId, params.id, body));
    api.route(newsApi.publish, ({ params }) => publishNews(ctx, params.id));
    api.route(newsApi.unpublish, ({ params }) => unpublishNews(ctx, params.id));
  },
};
