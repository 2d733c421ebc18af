import { GIBIBYTE, LIMITS, MEBIBYTE } from '@berthbook/domain/limits';

export const errors = {
  errors: {
    required: 'Punan ito.',
    invalid_value: 'Hindi tinatanggap ang inilagay mo.',
    invalid_characters: 'Alisin ang mga nakatagong control character sa text na ito.',
    line_too_long: `Hanggang ${LIMITS.lineLength} character lang.`,
    description_too_long: `Hanggang ${LIMITS.descriptionLength} character lang.`,
    summary_too_long: `Hanggang ${LIMITS.summaryLength} character lang.`,
    invalid_date: 'Maglagay ng tamang petsa, gaya ng 14 Mar 2027.',
    ambiguous_date: 'Puwedeng magkapalit ang araw at buwan. Isulat sa letra ang buwan, gaya ng 3 Abr 2027.',
    invalid_quantity: 'Maglagay ng buong numero mula 1 hanggang 999,999.',

    invalid_email: 'Maglagay ng e-mail address, gaya ng name@example.com.',
    email_taken: 'Nakarehistro na ang e-mail address na ito. Mag-sign in na lang.',
    password_too_short: `Gumamit ng hindi bababa sa ${LIMITS.passwordMinLength} character.`,
    password_too_long: `Hanggang ${LIMITS.passwordMaxLength} character lang ang password.`,
    password_too_common: 'Masyadong karaniwan at madaling hulaan ang password na ito. Pumili ng iba.',
    terms_not_accepted: 'Tanggapin ang mga tuntunin para magpatuloy.',
    invalid_credentials: 'Mali ang e-mail address o password.',

    wrong_password: 'Hindi ito ang kasalukuyan mong password.',
    invalid_code_format: `Ilagay ang ${LIMITS.codeLength}-digit na code mula sa e-mail.`,
    code_invalid: 'Mali o expired na ang code na ito. Suriin ito, o humingi ng bago.',
    document_number_required:
      'Para patunayang sa iyo ang account na ito, ilagay ang numero ng isa sa mga dokumento nito.',
    document_number_wrong: 'Walang dokumento sa account na ito na may ganitong numero.',

    invalid_phone: 'Ilagay ang buong numero kasama ang country code, gaya ng +63 917 555 0100.',
    birth_date_in_future: 'Hindi puwedeng nasa hinaharap ang petsa ng kapanganakan.',
    too_many_languages: `Hanggang ${LIMITS.languageCount} wika lang.`,

    invalid_alert_lead: `Maglagay ng bilang ng araw mula 0 hanggang ${LIMITS.alertLeadDays}.`,
    expiry_before_issue: 'Hindi puwedeng mauna ang expiry sa petsa ng pag-isyu.',
    document_limit: `Naabot mo na ang limitasyong ${LIMITS.documentsPerSeafarer} dokumento.`,
    page_limit: `Hanggang ${LIMITS.pagesPerDocument} pahina lang ang isang dokumento.`,

    invalid_imo_format: 'Pitong digit ang IMO number, gaya ng IMO 9319466.',
    invalid_imo_check_digit:
      'Hindi tugma ang check digit ng IMO number na ito. Tingnan kung may maling na-type.',
    sign_off_before_sign_on: 'Hindi puwedeng mauna ang sign-off sa sign-on.',
    open_assignment_exists:
      'Isang sampa lang ang puwedeng walang petsa ng sign-off. Ilagay muna ang sign-off sa isa pang barko.',
    assignment_limit: `Naabot mo na ang limitasyong ${LIMITS.assignmentsPerSeafarer} sampa.`,

    file_missing: 'Walang naipadalang file, o walang laman ang file.',
    file_too_large: `Lampas sa ${LIMITS.fileBytes / MEBIBYTE} MB ang file na ito.`,
    file_type_unsupported: 'Hindi JPEG, PNG, WebP, HEIC o PDF ang file na ito.',
    file_corrupt: 'Sira o kulang ang file na ito kaya hindi mabasa.',
    file_encrypted: 'May password ang PDF na ito. Gumamit ng kopyang walang password.',
    image_required: 'Pumili ng larawan: JPEG, PNG, WebP o HEIC.',
    image_too_large: `Lampas sa ${LIMITS.imagePixels / 1_000_000} megapixel ang larawang ito.`,
    storage_limit: `Naabot na ng mga scan mo ang limitasyong ${LIMITS.storageBytesPerSeafarer / GIBIBYTE} GB.`,
    upload_checksum_mismatch: 'Nasira ang scan na ito habang ipinapadala. Ipadala ulit.',
    upload_incomplete: 'Hindi pa buong natatanggap ang scan na ito. Subukan ulit.',
    upload_offset_conflict: 'Ipinapadala na ang scan na ito. Subukan ulit.',
    upload_limit: `May ${LIMITS.unfinishedUploadsPerSeafarer} scan na hindi pa tapos ipadala. Kailangang hintayin muna ang mga iyon.`,

    join_code_unknown: 'Walang kumpanyang may ganitong code. Itanong ito sa kumpanya.',
    already_member: 'Kasali ka na sa kumpanyang ito.',
    already_requested: 'Nag-request ka nang sumali sa kumpanyang ito.',
    default_account_required: 'Hindi puwedeng umalis sa default na account.',
    status_changed: 'Nagbago na ito kaya hindi na magagawa.',
    company_not_approved: 'Kailangan munang maaprubahan ang kumpanya mo bago ito magawa.',
    already_staff: 'Kasama na sa staff mo ang taong ito.',
    last_admin: 'Kailangan ng kumpanya ng kahit isang admin. Gawin munang admin ang iba.',
    invitation_invalid: 'Expired na, nagamit na, o para sa ibang e-mail address ang imbitasyong ito.',

    job_description_too_long: `Hanggang ${LIMITS.jobDescriptionLength} character lang ang paglalarawan.`,
    invalid_duration: `Maglagay ng bilang ng buwan mula 1 hanggang ${LIMITS.jobDurationMonths}.`,
    invalid_pay: 'Maglagay ng buong halaga, gaya ng 4,200.',
    invalid_currency: 'Maglagay ng tatlong-letrang currency code, gaya ng USD.',
    invalid_months: `Maglagay ng bilang ng buwan mula 0 hanggang ${LIMITS.requiredMonths}.`,
    too_many_requirements: `Humingi ng hanggang ${LIMITS.requiredDocuments} dokumento lang.`,
    invitation_limit: `Hanggang ${LIMITS.crewInvitationsPerDay} address ang maiimbitahan ng kumpanya bawat araw.`,
    job_closed: 'Sarado na ang trabahong ito.',
    already_applied: 'Nakapag-apply ka na sa trabahong ito.',

    message_too_long: `Hanggang ${LIMITS.messageLength} character lang ang isang mensahe.`,
    thread_read_only: 'Mababasa na lang ang usapang ito.',
    attachment_limit: `Naabot na ng mga attachment ng kumpanya mo ang limitasyong ${LIMITS.attachmentBytesPerCompany / GIBIBYTE} GB.`,

    pack_too_large: `Hanggang ${LIMITS.documentPackBytes / MEBIBYTE} MB lang ang isang pack ng dokumento. Pumili ng mas kaunting dokumento.`,

    spreadsheet_too_large: `Lampas sa ${LIMITS.spreadsheetBytes / MEBIBYTE} MB ang spreadsheet na ito, o ${LIMITS.spreadsheetUnpackedBytes / MEBIBYTE} MB kapag na-unpack. Kopyahin ang sea service mo sa bagong file.`,
    spreadsheet_row_limit: `Lampas sa ${LIMITS.spreadsheetRows} row ang spreadsheet na ito, o may mga cell na malayo sa table. Kopyahin ang sea service mo sa bagong file.`,
    spreadsheet_unreadable:
      'Hindi ito XLSX o CSV na naka-UTF-8. Buksan ito sa spreadsheet app at i-save bilang XLSX o “CSV UTF-8”.',
    spreadsheet_format_unsupported:
      'Hindi mababasa ang XLS, ODS at mga file na may password. Mag-save ng kopya bilang XLSX o “CSV UTF-8” na walang password.',
    spreadsheet_header_missing:
      'Walang nakitang heading ng column. Gumamit ng CSV o XLSX na may ganitong mga heading: Company, Rank, Vessel Name, Vessel Type, Signed On, Signed Off.',
    import_column_missing:
      'Wala ang column na ito. Idagdag ito, o gamitin ang heading na ito sa tamang column.',
    import_columns_conflict:
      'Iba ang nakalagay para dito sa isa pang column. Palitan ang pangalan o alisin ang isa sa dalawa.',
    import_date_order_mismatch:
      'Baligtad dito ang araw at buwan. Isulat sa letra ang buwan, gaya ng 14 Mar 2027.',
    import_power_not_kw: 'Horsepower ito. Ilagay ang lakas sa kW (ang 1 BHP ay mga 0.746 kW).',
    import_power_column_skipped:
      'Hindi isinama ang column na ito dahil maaaring horsepower ito. Ilagay ang lakas ng makina sa column na “kW”.',
    import_sheet_skipped:
      'Ang unang sheet lang na may sea service ang binabasa. I-save ang sheet na ito bilang hiwalay na file at i-import pagkatapos.',
    import_quote_unbalanced:
      'May panipi sa row na ito na walang kapares, kaya maaaring kulang din ang mga row sa ibaba. Alisin ito.',
    import_surplus_cells:
      'Mas marami ang cell sa row na ito kaysa sa mga heading. Tingnan kung may kuwit o tuldok-kuwit sa loob ng isang value.',
    import_not_assignment: 'Isang cell lang ang may laman sa row na ito, kaya hindi ito binasa bilang sampa.',
    import_differs_from_saved:
      'Naka-save na ang barko at petsa ng sign-on na ito na may ibang ranggo o sign-off. Ang sampang iyon na lang ang i-edit.',

    validation_failed: 'May mga field na kailangang itama.',
    malformed_request: 'Hindi mabasa ang request.',
    body_too_large: `Lampas sa ${LIMITS.jsonBodyBytes / MEBIBYTE} MB ang request.`,
    unauthorized: 'Mag-sign in para magpatuloy.',
    forbidden: 'Wala kang pahintulot na gawin ito.',
    not_found: 'Hindi makita ang record na ito.',
    record_deleted: 'Nabura na ang record na ito.',
    id_conflict: 'Na-save na ang record na ito nang may ibang detalye.',
    stale_update: 'Binago ang record na ito sa ibang device.',
    rate_limited: 'Masyado nang maraming pagsubok. Subukan ulit mamaya.',
    internal_error: 'Nagkaproblema sa panig namin. Subukan ulit.',
    offline: 'Offline ka',

    storage_full:
      'Hindi na-save: puno na ang device, o inalis ng system ang napiling file. Magbakante ng espasyo at subukan ulit.',
    scans_held: 'Wala pa sa device ang scan na ito, at naka-hold ang mga scan.',
    unexpected: 'Hindi iyon gumana. Subukan ulit.',
    camera_denied:
      'Walang pahintulot ang Berthbook sa camera. Payagan ito sa settings ng device, o pumili sa gallery.',
  },
};
