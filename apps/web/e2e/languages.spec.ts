import { addClosure, takeMailedLink } from '@placard/dev/support/api.client';
import {
  getButton,
  getField,
  getText,
  openTab,
  selectChip,
  submitSearch,
  waitForCatalog,
  waitForStoredKey,
} from './support/actions';
import { listAxeViolations } from './support/axe';
import { expect, test } from './support/fixtures';

const JOURNEYS = {
  'es-MX': {
    pageLanguage: 'es-US',
    query: 'comida china en queens',
    heading: '1 restaurante chino en Queens',
    inspection: /Reinspección/,
    violation: 'Había indicios de ratones, o ratones vivos.',
    criticalCount: /\d críticas?/,
    criticalTag: 'Crítica',
    back: 'Volver',
    previewTitle: 'Pizza: Calificación A',
    save: 'Guardar',
    signUp: 'Registrarse',
    email: 'Correo electrónico',
    password: 'Contraseña',
    createAccount: 'Crear cuenta',
    logIn: 'Entrar',
    wrongPassword: 'Ese correo y esa contraseña no coinciden.',
    enableAlerts: 'Activar alertas',
    confirm: 'Confirmar mi correo',
    confirmationSubject: 'Confirma tu correo para las alertas de Placard',
    alertSubject: "Vesparello's Pizza: Clausurado",
  },
  'zh-CN': {
    pageLanguage: 'zh-Hans',
    query: '皇后区 中餐',
    heading: '皇后区：1家中餐馆',
    inspection: /复查/,
    violation: '有小鼠的迹象或活的小鼠。',
    criticalCount: /\d项严重违规/,
    criticalTag: '严重',
    back: '返回',
    previewTitle: 'Pizza: A级',
    save: '收藏',
    signUp: '注册',
    email: '邮箱',
    password: '密码',
    createAccount: '创建账户',
    logIn: '登录',
    wrongPassword: '邮箱和密码不匹配。',
    enableAlerts: '开启提醒',
    confirm: '确认我的邮箱',
    confirmationSubject: '确认邮箱以接收 Placard 提醒',
    alertSubject: "Vesparello's Pizza：被勒令停业",
  },
};

/** Each path, with a text that is the same in every language and shows that it has loaded. */
const SCREENS = {
  '/': 'chelsea market',
  '/?q=broadway': 'Quillenwick',
  '/updates?kind=closed': 'Wobbly Walrus',
  '/r/90000007': 'Sample Reviews',
  '/profile': 'Español',
  '/sign-in': 'Apple',
};

for (const [locale, words] of Object.entries(JOURNEYS)) {
  test.describe(`on a device in ${locale}`, () => {
    test.use({ locale, contextOptions: { reducedMotion: 'reduce' } });

    async function submitCredentials(page, buttonName) {
      await getField(page, words.email).fill('member@placard.example');
      await getField(page, words.password).fill('window-card');
      await getButton(page, buttonName).click();
    }

    test('a diner goes from search to a report', async ({ page }) => {
      await page.goto('/');
      await expect(page.locator('html')).toHaveAttribute('lang', words.pageLanguage);
      await submitSearch(page, words.query);
      await expect(getText(page, words.heading)).toBeVisible();
      await getButton(page, /^Lanzhulin Noodle Shop/).click();
      await getButton(page, words.inspection).last().click();
      await expect(getText(page, words.violation)).toBeVisible();
      expect(await listAxeViolations(page)).toEqual([]);
    });

    test('the history and the report mark critical violations', async ({ page }) => {
      await page.goto('/?q=lanzhulin');
      await getButton(page, /^Lanzhulin Noodle Shop/).click();
      await getButton(page, words.criticalCount).first().click();
      const violations = page.getByTestId('violation');
      await expect(violations.getByText(words.criticalTag, { exact: true }).first()).toBeVisible();
    });

    test('a member goes from sign-up to an alert mail', async ({ page, testEnv }) => {
      await page.goto('/r/90000001');
      await getButton(page, words.save).click();
      await page.getByRole('tab', { name: words.signUp }).click();
      await submitCredentials(page, words.createAccount);
      await getButton(page, words.enableAlerts).click();
      const confirmation = await takeMailedLink(testEnv, '/confirm-email');
      expect(confirmation.message.subject).toBe(words.confirmationSubject);
      await page.goto(confirmation.url);
      await Promise.all([
        page.waitForResponse('**/me/email/confirm'),
        getButton(page, words.confirm).click(),
      ]);

      addClosure(testEnv, testEnv.city.gradeA);
      await testEnv.runImport();
      expect((await takeMailedLink(testEnv, '/unsubscribe')).message.subject).toBe(
        words.alertSubject,
      );
    });

    test('the back button has a translated label', async ({ page }) => {
      await page.goto('/privacy');
      await page.getByRole('link', { name: words.back }).click();
      await expect(page).toHaveURL('/');
    });

    test("a shared link's preview is translated", async ({ request }) => {
      const headers = { 'accept-language': `fr, ${locale};q=0.9, en;q=0.8` };
      const response = await request.get('/r/90000001', { headers });
      expect(await response.text()).toContain(words.previewTitle);
      expect(response.headers().vary).toContain('accept-language');
    });

    test("the server's error is translated", async ({ page }) => {
      await page.goto('/sign-in');
      await submitCredentials(page, words.logIn);
      await expect(getText(page, words.wrongPassword)).toBeVisible();
    });

    test('the main screens meet WCAG 2.2 AA and have no unfilled message', async ({ page }) => {
      for (const [path, loadedText] of Object.entries(SCREENS)) {
        await page.goto(path);
        await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
        await expect(page.locator('body')).not.toContainText('{{');
        expect(await listAxeViolations(page)).toEqual([]);
      }
    });

    test('only that language is downloaded, and it opens offline', async ({
      page,
      context,
      testEnv,
    }) => {
      const languages = new Set();
      context.on('request', request => languages.add(/messages-(\w+)-/.exec(request.url())?.[1]));
      await page.goto(`/?q=${words.query}`);
      await waitForCatalog(page, testEnv);
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await context.route('**/messages-*', route => route.abort());
      await context.setOffline(true);
      await page.reload();
      await expect(getText(page, words.heading)).toBeVisible();
      expect([...languages].filter(Boolean)).toEqual([locale.slice(0, 2)]);
    });
  });
}

test('a language chosen in Profile applies at once and after a restart', async ({ page }) => {
  await page.goto('/?q=lanzhulin');
  await openTab(page, 'Profile');
  await selectChip(page, 'Español');
  await openTab(page, 'Buscar');
  await expect(getButton(page, /^Lanzhulin Noodle Shop, calificación C/)).toBeVisible();
  await waitForStoredKey(page, 'placard', 'language');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Perfil' })).toBeVisible();
});

test('an unknown Chinese name is explained', async ({ page }) => {
  await page.goto('/?q=老王家');
  await expect(
    page.getByText('The city files restaurants under their English names.'),
  ).toBeVisible();
});

test('text is searched only once its composition ends', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await page.getByRole('searchbox').focus();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'pi sa',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await expect(page.getByRole('searchbox')).toHaveValue('pi sa');
  await page.clock.runFor(2000);
  expect(page.url()).not.toContain('q=');
  await session.send('Input.insertText', { text: '披萨' });
  await expect(getText(page, '2 pizza places')).toBeVisible();
});
