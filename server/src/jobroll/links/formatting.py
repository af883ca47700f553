"""Dates and sizes in the language of a share page."""

from datetime import date, timedelta, timezone

from babel import Locale, dates, numbers

from jobroll.photos.models import Photo

# Like the app, English puts the day before the month.
LOCALE_BY_LANGUAGE = {"en": Locale("en", "GB"), "es": Locale("es")}
BYTE_UNITS = [(10**9, "GB"), (10**6, "MB"), (10**3, "kB")]


class Formatter:
    def __init__(self, language: str) -> None:
        self._locale = LOCALE_BY_LANGUAGE[language]

    def format_date(self, value: date) -> str:
        return dates.format_date(value, "long", self._locale)

    def format_date_range(self, first_date: date, last_date: date) -> str:
        """Babel's format_interval has patterns for abbreviated months only."""
        if first_date == last_date:
            return self.format_date(last_date)
        if first_date.replace(day=1) == last_date.replace(day=1):
            return f"{first_date.day}–{self.format_date(last_date)}"
        return f"{self.format_date(first_date)} – {self.format_date(last_date)}"

    def format_capture_time(self, photo: Photo, pattern: str) -> str:
        """Format in the UTC offset where the photo was taken, wherever it is viewed."""
        offset = timezone(timedelta(minutes=photo.utc_offset_minutes))
        return dates.format_datetime(photo.taken_at, pattern, offset, self._locale)

    def format_count(self, count: int) -> str:
        return numbers.format_decimal(count, locale=self._locale)

    def format_bytes(self, byte_count: int) -> str:
        for unit_bytes, unit_name in BYTE_UNITS:
            if byte_count >= unit_bytes:
                value = byte_count / unit_bytes
                pattern = "0.#" if value < 10 else "0"
                return f"{numbers.format_decimal(value, pattern, self._locale)} {unit_name}"
        return f"{byte_count} B"
