import { GIBIBYTE, LIMITS, MEBIBYTE } from '@berthbook/domain/limits';

export const errors = {
  errors: {
    required: 'Заповніть це поле.',
    invalid_value: 'Недопустиме значення.',
    invalid_characters: 'Приберіть із тексту приховані керівні символи.',
    line_too_long: `Не більше ${LIMITS.lineLength} символів.`,
    description_too_long: `Не більше ${LIMITS.descriptionLength} символів.`,
    summary_too_long: `Не більше ${LIMITS.summaryLength} символів.`,
    invalid_date: 'Введіть правильну дату, наприклад 14 бер 2027.',
    ambiguous_date: 'День і місяць можна сплутати. Напишіть місяць літерами, наприклад 3 квіт 2027.',
    invalid_quantity: 'Введіть ціле число від 1 до 999999.',

    invalid_email: 'Введіть адресу ел. пошти, наприклад name@example.com.',
    email_taken: 'Цю адресу вже зареєстровано. Увійдіть в акаунт.',
    password_too_short: `Потрібно щонайменше ${LIMITS.passwordMinLength} символів.`,
    password_too_long: `Пароль може містити не більше ${LIMITS.passwordMaxLength} символів.`,
    password_too_common: 'Цей пароль дуже поширений, його легко вгадати. Виберіть інший.',
    terms_not_accepted: 'Прийміть умови, щоб продовжити.',
    invalid_credentials: 'Неправильна адреса ел. пошти або пароль.',

    wrong_password: 'Це не ваш поточний пароль.',
    invalid_code_format: `Введіть ${LIMITS.codeLength}-значний код із листа.`,
    code_invalid: 'Код неправильний або застарів. Перевірте його або замовте новий.',
    document_number_required: 'Щоб підтвердити, що акаунт ваш, введіть номер одного з документів у ньому.',
    document_number_wrong: 'У цьому акаунті немає документа з таким номером.',

    invalid_phone: 'Введіть повний номер із кодом країни, наприклад +380 50 555 0100.',
    birth_date_in_future: 'Дата народження не може бути в майбутньому.',
    too_many_languages: `Укажіть не більше ${LIMITS.languageCount} мов.`,

    invalid_alert_lead: `Введіть кількість днів від 0 до ${LIMITS.alertLeadDays}.`,
    expiry_before_issue: 'Строк дії не може закінчуватися раніше за дату видачі.',
    document_limit: `Досягнуто ліміту в ${LIMITS.documentsPerSeafarer} документів.`,
    page_limit: `Документ може містити не більше ${LIMITS.pagesPerDocument} сторінок.`,

    invalid_imo_format: 'Номер IMO складається із семи цифр, наприклад IMO 9319466.',
    invalid_imo_check_digit: 'Контрольна цифра номера IMO не збігається. Перевірте, чи немає помилки.',
    sign_off_before_sign_on: 'Списання не може бути раніше за посадку.',
    open_assignment_exists:
      'Лише один контракт може бути без дати списання. Спершу вкажіть списання з іншого судна.',
    assignment_limit: `Досягнуто ліміту в ${LIMITS.assignmentsPerSeafarer} контрактів.`,

    file_missing: 'Файл не надіслано або він порожній.',
    file_too_large: `Файл більший за ${LIMITS.fileBytes / MEBIBYTE} МБ.`,
    file_type_unsupported: 'Це не файл JPEG, PNG, WebP, HEIC чи PDF.',
    file_corrupt: 'Файл пошкоджений або неповний, його неможливо прочитати.',
    file_encrypted: 'Цей PDF захищено паролем. Використайте копію без пароля.',
    image_required: 'Виберіть зображення: JPEG, PNG, WebP або HEIC.',
    image_too_large: `Зображення більше за ${LIMITS.imagePixels / 1_000_000} Мпікс.`,
    storage_limit: `Ваші скани досягли ліміту в ${LIMITS.storageBytesPerSeafarer / GIBIBYTE} ГБ.`,
    upload_checksum_mismatch: 'Скан пошкодився під час передавання. Надішліть його ще раз.',
    upload_incomplete: 'Скан ще не надійшов повністю. Спробуйте ще раз.',
    upload_offset_conflict: 'Цей скан уже надсилається. Спробуйте ще раз.',
    upload_limit: `Уже частково надіслано ${LIMITS.unfinishedUploadsPerSeafarer} сканів. Цей має дочекатися своєї черги.`,

    join_code_unknown: 'Компанії з таким кодом немає. Уточніть його в компанії.',
    already_member: 'Ви вже приєдналися до цієї компанії.',
    already_requested: 'Ви вже надіслали запит цій компанії.',
    default_account_required: 'Основний акаунт не можна покинути.',
    status_changed: 'Стан уже змінився, і ця дія більше недоступна.',
    company_not_approved: 'Для цього вашу компанію мають спершу схвалити.',
    already_staff: 'Ця людина вже є серед ваших працівників.',
    last_admin: 'Компанії потрібен хоча б один адміністратор. Спершу призначте іншого.',
    invitation_invalid: 'Це запрошення застаріло, уже використане або призначене для іншої адреси.',

    job_description_too_long: `Опис може містити не більше ${LIMITS.jobDescriptionLength} символів.`,
    invalid_duration: `Введіть кількість місяців від 1 до ${LIMITS.jobDurationMonths}.`,
    invalid_pay: 'Введіть цілу суму, наприклад 4200.',
    invalid_currency: 'Введіть трилітерний код валюти, наприклад USD.',
    invalid_months: `Введіть кількість місяців від 0 до ${LIMITS.requiredMonths}.`,
    too_many_requirements: `Вимагайте не більше ${LIMITS.requiredDocuments} документів.`,
    invitation_limit: `Компанія може запросити ${LIMITS.crewInvitationsPerDay} адрес на день.`,
    job_closed: 'Цю вакансію закрито.',
    already_applied: 'Ви вже подали заявку на цю вакансію.',

    message_too_long: `Повідомлення може містити не більше ${LIMITS.messageLength} символів.`,
    thread_read_only: 'Цей чат доступний лише для читання.',
    attachment_limit: `Вкладення вашої компанії досягли ліміту в ${LIMITS.attachmentBytesPerCompany / GIBIBYTE} ГБ.`,

    pack_too_large: `Пакет документів вміщує не більше ${LIMITS.documentPackBytes / MEBIBYTE} МБ. Виберіть менше документів.`,

    spreadsheet_too_large: `Таблиця більша за ${LIMITS.spreadsheetBytes / MEBIBYTE} МБ або за ${LIMITS.spreadsheetUnpackedBytes / MEBIBYTE} МБ після розпакування. Скопіюйте свій стаж у новий файл.`,
    spreadsheet_row_limit: `У файлі понад ${LIMITS.spreadsheetRows} рядків або є клітинки далеко за межами таблиці. Скопіюйте свій стаж у новий файл.`,
    spreadsheet_unreadable:
      'Це не файл XLSX чи CSV у кодуванні UTF-8. Відкрийте його в редакторі таблиць і збережіть як XLSX або «CSV UTF-8».',
    spreadsheet_format_unsupported:
      'Файли XLS, ODS і файли з паролем не підтримуються. Збережіть копію як XLSX або «CSV UTF-8» без пароля.',
    spreadsheet_header_missing:
      'Заголовків стовпців не знайдено. Потрібен файл CSV або XLSX із такими заголовками: Company, Rank, Vessel Name, Vessel Type, Signed On, Signed Off.',
    import_column_missing: 'Цього стовпця немає. Додайте його або дайте цей заголовок відповідному стовпцю.',
    import_columns_conflict:
      'В іншому стовпці для цього вказано інше значення. Перейменуйте або видаліть один із них.',
    import_date_order_mismatch:
      'Тут день і місяць стоять в іншому порядку. Напишіть місяць англійською, наприклад 14 Mar 2027.',
    import_power_not_kw: 'Це кінські сили. Укажіть потужність у кВт (1 BHP — близько 0,746 кВт).',
    import_power_column_skipped:
      'Цей стовпець пропущено, бо в ньому можуть бути кінські сили. Укажіть потужність у стовпці «kW».',
    import_sheet_skipped:
      'Читається лише перший аркуш зі стажем. Збережіть цей аркуш окремим файлом та імпортуйте його.',
    import_quote_unbalanced:
      'У цьому рядку є непарні лапки, тому рядки нижче теж може бути пропущено. Приберіть їх.',
    import_surplus_cells:
      'У цьому рядку більше клітинок, ніж заголовків. Пошукайте кому або крапку з комою всередині значення.',
    import_not_assignment: 'У цьому рядку заповнено лише одну клітинку, тому він не вважається контрактом.',
    import_differs_from_saved:
      'Це судно з цією датою посадки вже збережено з іншою посадою або датою списання. Відредагуйте той контракт.',

    validation_failed: 'Деякі поля потрібно виправити.',
    malformed_request: 'Не вдалося прочитати запит.',
    body_too_large: `Запит більший за ${LIMITS.jsonBodyBytes / MEBIBYTE} МБ.`,
    unauthorized: 'Увійдіть, щоб продовжити.',
    forbidden: 'У вас немає дозволу на цю дію.',
    not_found: 'Запис не знайдено.',
    record_deleted: 'Цей запис видалено.',
    id_conflict: 'Цей запис уже збережено з іншими даними.',
    stale_update: 'Цей запис змінено на іншому пристрої.',
    rate_limited: 'Забагато спроб. Спробуйте пізніше.',
    internal_error: 'У нас сталася помилка. Спробуйте ще раз.',
    offline: 'Немає з’єднання',

    storage_full:
      'Не збережено: на пристрої немає місця або система видалила вибраний файл. Звільніть місце та спробуйте ще раз.',
    scans_held: 'Цього скана ще немає на пристрої, а скани на паузі.',
    unexpected: 'Не вдалося. Спробуйте ще раз.',
    camera_denied:
      'Berthbook не має доступу до камери. Надайте його в налаштуваннях пристрою або виберіть фото з галереї.',
  },
};
