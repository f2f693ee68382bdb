import pytest
from sqlalchemy import delete, event

from lowtop.modules.sizes.models import SizeChartRow
from lowtop.modules.sizes.schemas import Gender
from lowtop.modules.sizes.service import (
    clear_chart_cache,
    import_bundled_charts,
    import_chart_file,
    load_size_charts,
)
from lowtop.shared.errors import InputFileError

HEADER = "brand,gender,eu,us,uk,cm\n"


@pytest.fixture
def import_text(session, tmp_path):
    """Imports within the test's transaction, which is rolled back."""

    def import_text(text, **options):
        path = tmp_path / "charts.csv"
        path.write_text(text, encoding="utf-8")
        import_chart_file(session, path, **options)
        return load_size_charts(session)

    yield import_text
    clear_chart_cache()


def test_imported_brand_gets_its_own_chart(import_text):
    charts = import_text(HEADER + "Mizuno,men,42,9,8,27\n")

    chart_id = charts.get_chart_id("MIZUNO", "Wave Rider", Gender.MEN, False)

    assert charts.describe_size(chart_id, "42").size_us == "9"


def test_imported_chart_outranks_a_brand_alias(import_text):
    charts = import_text(HEADER + "Jordan,men,42,8.5,7.5,\n")

    assert charts.get_chart_id("Jordan", "4 Retro", Gender.MEN, False) == "jordan:men"


def test_import_extends_a_bundled_chart(import_text):
    rows = import_text(HEADER + "Nike,men,51.5,17,16,35\n").find_shoe_chart("nike:men").rows

    assert (rows[0].eu, rows[-1].eu) == ("35.5", "51.5")


def test_replace_deletes_the_other_rows_of_the_chart(import_text):
    charts = import_text(HEADER + "Nike,men,42,8.5,7.5,\n", should_replace=True)

    assert [row.eu for row in charts.find_shoe_chart("nike:men").rows] == ["42"]


def test_spreadsheet_spellings_are_normalised(import_text):
    charts = import_text("Brand;Gender;EU;US;UK;CM\nVeja;Women's;38⅔;7,0;5½;24,50 cm\n")

    (row,) = charts.find_shoe_chart("veja:women").rows

    assert (row.eu, row.us, row.uk, row.cm) == ("38 2/3", "7", "5.5", "24.5")


def test_clothing_rows_form_a_guide_that_no_shoe_uses(import_text):
    charts = import_text("brand,gender,letter,eu,us,uk\nCarhartt,men,2XL,56,46-48,46-48\n")

    (guide,) = [chart for chart in charts.charts if chart.brand == "Carhartt"]

    assert (guide.is_clothing, guide.rows[0].key, guide.rows[0].us) == (True, "XXL", "46–48")
    assert charts.get_chart_id("Carhartt", "Boot", Gender.MEN, False) == "generic:men"


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("Veja,dogs,42,9,8,", "gender 'dogs'"),
        ("Veja,men,9,9,8,", "not an EU size"),
        ("Veja,men,42,5Y,8,", "gender kids"),
        ("Veja,kids,27,10,9.5,", "suffix C or Y"),
        ("Veja,men,42,9,8,long", "not a length"),
        ("Veja,men,41,9,7,", "size 41 twice"),
        ("generic,men,42,9,8,", "not 'generic'"),
        ("\x1b[32mVeja,men,42,9,8,", "must be a name"),
    ],
)
def test_invalid_row_is_reported_with_its_line(import_text, row, expected_message):
    with pytest.raises(InputFileError, match=f"line 3: .*{expected_message}"):
        import_text(f"{HEADER}Veja,men,41,8,7,\n{row}\n")


def test_migration_keeps_an_operators_rows(import_text, session):
    import_text(HEADER + "Nike,men,42,9,8,27\n")

    import_bundled_charts(session)

    assert load_size_charts(session).describe_size("nike:men", "42").size_us == "9"


def test_migration_restores_a_bundled_chart(session):
    session.execute(delete(SizeChartRow).where(SizeChartRow.chart_id == "puma:men"))

    import_bundled_charts(session)

    assert load_size_charts(session).describe_size("puma:men", "42").size_us == "9"


def test_cached_charts_cost_no_query(session):
    load_size_charts(session)
    statements = []
    event.listen(session, "do_orm_execute", statements.append)

    load_size_charts(session)

    assert statements == []
