from collections.abc import Mapping

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from jobroll.i18n.translator import Translator


def create_template_environment(package_name: str) -> Environment:
    """Load templates from the `templates` directory of `package_name`."""
    return Environment(
        loader=PackageLoader(package_name),
        autoescape=select_autoescape(disabled_extensions=["txt"], default=True),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )


def render_template(
    environment: Environment, name: str, translator: Translator, context: Mapping[str, object]
) -> str:
    """Render with `context`, `language` and the translation function `t`."""
    template = environment.get_template(name)
    return template.render(context, t=translator.translate, language=translator.language)
