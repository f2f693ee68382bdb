import pytest

from lowtop.modules.sizes.chart_file import read_chart_file
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.sizes.service import BUNDLED_CHARTS_PATH, build_size_charts


@pytest.fixture(scope="session")
def bundled_charts() -> SizeCharts:
    return build_size_charts(read_chart_file(BUNDLED_CHARTS_PATH, is_bundled=True))
