import { createRouteApp } from '../../dev/server/http/context';
import { sendCursorPage } from '../../dev/server/http/pagination';

test('follows a cursor to a last page whose cursor is empty', async () => {
  const routes = createRouteApp();
  routes.get('/', context => sendCursorPage(context, ['a', 'b', 'c'], { defaultPageSize: 2 }));

  const firstPage = await (await routes.request('/')).json();
  const lastPage = await (await routes.request(`/?cursor=${firstPage.result_info.cursor}`)).json();

  expect(firstPage.result).toEqual(['a', 'b']);
  expect(lastPage).toMatchObject({ result: ['c'], result_info: { cursor: '' } });
});
