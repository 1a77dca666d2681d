// Chinese terms and the English that the search reads in their place; model-labelled. Each entry is the
// English, a colon, and the terms, with traditional forms where they differ.

const FOODS = `chinese: 中餐 中餐馆 中餐館 中国菜 中國菜 中式 湘菜 东北菜 東北菜 福州菜 台湾菜 台灣菜 台菜;
  sichuan: 川菜 四川菜 麻辣烫 麻辣燙; cantonese: 粤菜 粵菜 广东菜 廣東菜 港式 茶餐厅 茶餐廳 烧腊 燒臘;
  shanghainese: 上海菜; hot pot: 火锅 火鍋; dim sum: 点心 點心 早茶 饮茶 飲茶; bao: 包子;
  dumpling: 饺子 餃子 水饺 水餃 锅贴 鍋貼 小笼包 小籠包; wonton: 馄饨 餛飩 云吞 雲吞;
  noodle: 面条 麵條 面馆 麵館 牛肉面 牛肉麵 米线 米線 米粉 兰州拉面 蘭州拉麵; peking duck: 烤鸭 烤鴨 北京烤鸭 北京烤鴨;
  japanese: 日料 日本菜 日本料理 日式 日餐; sushi: 寿司 壽司; ramen: 拉面 拉麵;
  korean: 韩餐 韓餐 韩国菜 韓國菜 韩国料理 韓國料理 韩式 韓式; kbbq: 韩国烤肉 韓國烤肉 韩式烤肉 韓式烤肉;
  thai: 泰餐 泰国菜 泰國菜 泰式; vietnamese: 越南菜; pho: 越南粉 越南河粉; malaysian: 马来西亚菜 馬來西亞菜;
  indian: 印度菜; curry: 咖喱 咖哩; italian: 意大利菜 義大利菜 意餐; pasta: 意大利面 意面 義大利麵;
  french: 法餐 法国菜 法國菜; mexican: 墨西哥菜; taco: 塔可; burrito: 墨西哥卷; spanish: 西班牙菜;
  greek: 希腊菜 希臘菜; mediterranean: 地中海菜; middle eastern: 中东菜 中東菜; caribbean: 加勒比菜;
  american: 美式 美国菜 美國菜 西餐; brunch: 早午餐; pizza: 披萨 披薩 比萨 比薩; burger: 汉堡 漢堡 汉堡包;
  fried chicken: 炸鸡 炸雞; wings: 鸡翅 雞翅; steak: 牛排; barbecue: 烧烤 燒烤 烤肉 烤串; seafood: 海鲜 海鮮 小龙虾 小龍蝦;
  sandwich: 三明治 三文治; salad: 沙拉; hot dog: 热狗 熱狗; bagel: 贝果 貝果; donut: 甜甜圈;
  bakery: 面包 麵包 面包房 烘焙 饼店 餅店; cake: 蛋糕; dessert: 甜品 甜点 甜點; coffee: 咖啡 咖啡馆 咖啡館 咖啡厅 咖啡廳;
  ice cream: 冰淇淋 冰激凌 雪糕; bubble tea: 奶茶 珍珠奶茶; juice: 果汁; vegetarian: 素食 素菜; vegan: 纯素 純素;
  halal: 清真; kosher: 犹太洁食 猶太潔食; breakfast: 早餐; congee: 粥; fried rice: 炒饭 炒飯;
  buffet: 自助餐; bar: 酒吧`;

const CHAINS = `mcdonalds: 麦当劳 麥當勞; kfc: 肯德基; starbucks: 星巴克; burger king: 汉堡王 漢堡王;
  subway: 赛百味 賽百味; dunkin: 唐恩都乐 唐恩都樂; dominos: 达美乐 達美樂; pizza hut: 必胜客 必勝客;
  papa johns: 棒约翰 棒約翰; popeyes: 大力水手; wendys: 温蒂 溫蒂 温迪; taco bell: 塔可钟 塔可鐘;
  shake shack: 昔客堡; panda express: 熊猫快餐 熊貓快餐; paris baguette: 巴黎贝甜 巴黎貝甜;
  kung fu tea: 功夫茶; gong cha: 贡茶 貢茶; heytea: 喜茶; haidilao: 海底捞 海底撈;
  din tai fung: 鼎泰丰 鼎泰豐; xian famous foods: 西安名吃; haagen dazs: 哈根达斯 哈根達斯`;

const PLACES = `manhattan: 曼哈顿 曼哈頓; brooklyn: 布鲁克林 布魯克林 布碌仑 布碌崙; queens: 皇后区 皇后區;
  bronx: 布朗克斯 布朗士 布朗士区; staten island: 史泰登岛 史泰登島 斯塔滕岛 史坦顿岛 史丹顿岛;
  flushing: 法拉盛; chinatown: 唐人街 华埠 華埠 中国城 中國城; sunset park: 日落公园 日落公園 八大道;
  elmhurst: 艾姆赫斯特 艾浒; bensonhurst: 本森赫斯特 班森贺 班森賀 宾臣墟; bayside: 贝赛 貝賽;
  long island city: 长岛市 長島市; forest hills: 森林小丘; rego park: 雷哥公园 雷哥公園;
  fresh meadows: 新鲜草原 新鮮草原; college point: 大学点 大學點; jackson heights: 杰克逊高地 傑克遜高地;
  astoria: 阿斯托里亚 阿斯托利亚; woodside: 木边 木邊; bay ridge: 湾脊 灣脊; sheepshead bay: 羊头湾 羊頭灣;
  williamsburg: 威廉斯堡; coney island: 康尼岛 康尼島; midtown: 中城; harlem: 哈莱姆 哈林; chelsea: 切尔西 雀兒喜;
  upper east side: 上东区 上東區; upper west side: 上西区 上西區; lower east side: 下东区 下東區 下东城 下東城;
  east village: 东村 東村; west village: 西村; soho: 苏豪 蘇豪 苏荷; koreatown: 韩国城 韓國城;
  little italy: 小意大利; financial district: 金融区 金融區 华尔街 華爾街; times square: 时代广场 時代廣場 时报广场;
  union square: 联合广场 聯合廣場; central park: 中央公园 中央公園; grand central: 中央车站 中央車站;
  jfk: 肯尼迪机场 甘迺迪機場; laguardia: 拉瓜迪亚机场; yankee stadium: 洋基球场 洋基球場;
  nyu: 纽约大学 紐約大學; columbia university: 哥伦比亚大学 哥倫比亞大學 哥大`;

/** A nationality before a word for restaurant or food: 泰国餐厅. */
const NATIONALITIES = `chinese: 中国 中國; japanese: 日本; korean: 韩国 韓國; thai: 泰国 泰國; vietnamese: 越南;
  indian: 印度; italian: 意大利 義大利; french: 法国 法國; mexican: 墨西哥; spanish: 西班牙; greek: 希腊 希臘`;

const FILLERS = `: 餐厅 餐廳 餐馆 餐館 饭店 飯店 饭馆 美食 料理 好吃 最好 推荐 推薦 便宜 纽约 紐約 哪里 有 的 在 店 馆 館 区 區`;

function parseTerms(table: string): [term: string, english: string][] {
  return table.split(';').flatMap(entry => {
    const [english = '', terms = ''] = entry.split(':');
    return terms
      .trim()
      .split(/\s+/)
      .map((term): [string, string] => [term, english.trim()]);
  });
}

/** Longer terms come first, so that 汉堡王 is not read as 汉堡. */
const joinTerms = (entries: [string, string][]) =>
  entries
    .map(([term]) => term)
    .sort((a, b) => b.length - a.length)
    .join('|');

const ENTRIES = [FOODS, CHAINS, PLACES, NATIONALITIES, FILLERS].flatMap(parseTerms);
const ENGLISH_BY_TERM = new Map(ENTRIES);
const TERM = new RegExp(joinTerms(ENTRIES), 'g');
const NEAR_PLACE = new RegExp(`(${joinTerms(parseTerms(PLACES))})\\s*(?:附近|周边|周邊)`, 'g');

export const hasChinese = (text: string) => /[\u3400-\u9fff]/.test(text);

/** Drops the "near" that follows a place's name, where it does not mean near the user. */
export const dropNearAfterPlace = (text: string) => text.replace(NEAR_PLACE, '$1 ');

/** Replaces each known term of `text` with English words, and leaves the rest. */
export function translateChinese(text: string): string {
  return hasChinese(text) ? text.replace(TERM, term => ` ${ENGLISH_BY_TERM.get(term)} `) : text;
}

/** True if `text` has Chinese that the search cannot read, such as a restaurant's name. */
export const hasUnknownChinese = (text: string) => hasChinese(translateChinese(text));
