"""Texts that inspectors read, in English and Russian."""

from flask import request

LANGUAGES = ("en", "ru")

_MESSAGES = {
    "sms_code": {
        "en": "Wheeltap sign-in code: {code}. Do not share it.",
        "ru": "Код для входа в Wheeltap: {code}. Никому его не сообщайте.",
    },
    "invalid_phone": {
        "en": "This is not a valid phone number. Check the digits.",
        "ru": "Неверный номер телефона. Проверьте цифры.",
    },
    "not_employee": {
        "en": "This number is not registered as an employee's. Ask your manager to check it.",
        "ru": "Этого номера нет в списке сотрудников. Обратитесь к руководителю.",
    },
    "too_many_attempts": {
        "en": "Too many attempts. Wait, then request a new code.",
        "ru": "Слишком много попыток. Подождите и запросите новый код.",
    },
    "sms_unavailable": {
        "en": "The SMS could not be sent. Try again in a few minutes.",
        "ru": "Не удалось отправить SMS. Повторите через несколько минут.",
    },
    "wrong_code": {"en": "Incorrect code", "ru": "Неверный код"},
    "expired": {
        "en": "The code has expired. Request a new one.",
        "ru": "Срок действия кода истёк. Запросите новый.",
    },
    "unauthorized": {
        "en": "Sign in again. Your inspections stay on the phone.",
        "ru": "Войдите заново. Ваши осмотры останутся в телефоне.",
    },
    "invalid_car_number": {
        "en": "A car number has 8 digits and a valid check digit. Check the number.",
        "ru": "В номере вагона должно быть 8 цифр и верная контрольная цифра. Проверьте номер.",
    },
    "car_not_found": {
        "en": "Car {number} is not in the accounting system.",
        "ru": "Вагона {number} нет в учётной системе.",
    },
    "accounting_unavailable": {
        "en": "The accounting system is not responding. Try again later.",
        "ru": "Учётная система не отвечает. Повторите позже.",
    },
    "release_notes_not_found": {
        "en": "There are no release notes for this version.",
        "ru": "Для этой версии нет списка изменений.",
    },
    "media_conflict": {
        "en": "The server already holds a different file under this ID. Record it again.",
        "ru": "На сервере под этим номером уже хранится другой файл. Снимите или запишите заново.",
    },
    "payload_too_large": {
        "en": "Too much data. A photo or voice note can be at most 10 MB.",
        "ru": "Слишком большой объём данных. Фото или голосовой комментарий — не более 10 МБ.",
    },
    "unsupported_media": {
        "en": "The file is not a JPEG photo or an M4A recording. Record it again.",
        "ru": "Файл не является фото JPEG или записью M4A. Снимите или запишите заново.",
    },
    "already_accepted": {
        "en": "Another version of this conclusion has already been accepted, and it stands.",
        "ru": "Другая редакция этого заключения уже принята и остаётся в силе.",
    },
    "wrong_author": {
        "en": "This inspection belongs to another inspector. Only its author can send it.",
        "ru": "Этот осмотр провёл другой сотрудник. Отправить его может только автор.",
    },
    "station_required": {
        "en": "Fill in Station, depot.",
        "ru": "Заполните поле «Станция, депо».",
    },
    "missing_media": {
        "en": "Photos or voice notes that have not reached the server: {count}. Send again.",
        "ru": "На сервер не поступили фото или голосовые комментарии: {count}. Отправьте ещё раз.",
    },
    "fault_not_covered": {
        "en": "No finding for reported fault {codes}. Refresh the car data and add it.",
        "ru": "Нет вывода по заявленной неисправности {codes}. "
        "Обновите данные вагона и добавьте его.",
    },
    "measurement_required": {
        "en": "Fault {fault_code}: enter the measurement “{label}”.",
        "ru": "Неисправность {fault_code}: укажите замер «{label}».",
    },
    "measurement_out_of_range": {
        "en": "Fault {fault_code}: “{label}” must be from {min:g} to {max:g} {unit}.",
        "ru": "Неисправность {fault_code}: замер «{label}» должен быть "
        "от {min:g} до {max:g} {unit}.",
    },
    "photo_required": {
        "en": "Fault {fault_code}: add at least one photo.",
        "ru": "Неисправность {fault_code}: добавьте хотя бы одно фото.",
    },
    "evidence_required": {
        "en": "Fault {fault_code}: add a photo or a comment to reject it.",
        "ru": "Неисправность {fault_code}: чтобы отклонить её, добавьте фото или комментарий.",
    },
    "too_many_photos": {
        "en": "Fault {fault_code}: keep at most {limit} photos.",
        "ru": "Неисправность {fault_code}: оставьте не более {limit} фото.",
    },
    "description_required": {
        "en": "Extra fault {fault_code}: add a description.",
        "ru": "Дополнительная неисправность {fault_code}: добавьте описание.",
    },
    "new_repair_type_required": {
        "en": "Choose the new repair type.",
        "ru": "Выберите новый вид ремонта.",
    },
    "same_repair_type": {
        "en": "The new repair type must differ from the assigned one.",
        "ru": "Новый вид ремонта должен отличаться от назначенного.",
    },
    "unexpected_repair_type": {
        "en": "A new repair type goes only with Change repair type. Choose the action again.",
        "ru": "Новый вид ремонта указывается только при смене вида ремонта, но не при "
        "разбраковке или без действия. Выберите действие заново.",
    },
    "invalid_field": {
        "en": "The server did not accept the field “{field}”. {reason}",
        "ru": "Сервер не принял поле «{field}»: оно не заполнено, заполнено неверно "
        "или превышает допустимый размер.",
    },
    "invalid_request": {
        "en": "The server could not read the request.",
        "ru": "Сервер не смог прочитать запрос.",
    },
    "not_found": {"en": "Not found.", "ru": "Не найдено."},
    "method_not_allowed": {
        "en": "The server does not support this request.",
        "ru": "Сервер не поддерживает такой запрос.",
    },
    "server_error": {
        "en": "Something went wrong on the server. Try again later.",
        "ru": "На сервере произошла ошибка. Повторите позже.",
    },
    "service_unavailable": {
        "en": "The server is temporarily unavailable. Try again later.",
        "ru": "Сервер временно недоступен. Повторите позже.",
    },
}


def get_request_language() -> str:
    # `best_match` would choose English for "ru-RU,en;q=0.5", because only "en" matches exactly.
    requested = (tag.lower().split("-")[0] for tag in request.accept_languages.values())
    return next((language for language in requested if language in LANGUAGES), LANGUAGES[0])


def format_message(key: str, **parameters: object) -> str:
    """Return the message `key` in the language of the request's Accept-Language header."""
    return _MESSAGES[key][get_request_language()].format(**parameters)
