import { Chip } from '@/components/Chip';

import { getBrandSlug, listBrandCharts } from './chartSelection';
import { SelectionRow } from './SelectionRow';
import { useBrandName } from './useBrandName';
import type { SizeChart } from './useSizeCharts';

interface BrandRowProps {
  label: string;
  charts: readonly SizeChart[];
  selectedChart: SizeChart;
  onChange: (brandSlug: string) => void;
}

export function BrandRow({ label, charts, selectedChart, onChange }: BrandRowProps) {
  const getBrandName = useBrandName();
  const selectedSlug = getBrandSlug(selectedChart.id);
  return (
    <SelectionRow
      label={label}
      items={listBrandCharts(charts)}
      getKey={(chart) => getBrandSlug(chart.id)}
      selectedKey={selectedSlug}
      renderItem={(chart) => (
        <Chip
          role="radio"
          label={getBrandName(chart)}
          isSelected={getBrandSlug(chart.id) === selectedSlug}
          onPress={() => onChange(getBrandSlug(chart.id))}
        />
      )}
    />
  );
}
