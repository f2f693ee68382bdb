import { en as accountEn } from '@/features/account/i18n/en';
import { es as accountEs } from '@/features/account/i18n/es';
import { en as alertsEn } from '@/features/alerts/i18n/en';
import { es as alertsEs } from '@/features/alerts/i18n/es';
import { en as authEn } from '@/features/auth/i18n/en';
import { es as authEs } from '@/features/auth/i18n/es';
import { en as compareEn } from '@/features/compare/i18n/en';
import { es as compareEs } from '@/features/compare/i18n/es';
import { en as crashEn } from '@/features/crash/i18n/en';
import { es as crashEs } from '@/features/crash/i18n/es';
import { en as dealsEn } from '@/features/deals/i18n/en';
import { es as dealsEs } from '@/features/deals/i18n/es';
import { en as journalEn } from '@/features/journal/i18n/en';
import { es as journalEs } from '@/features/journal/i18n/es';
import { en as onboardingEn } from '@/features/onboarding/i18n/en';
import { es as onboardingEs } from '@/features/onboarding/i18n/es';
import { en as productEn } from '@/features/product/i18n/en';
import { es as productEs } from '@/features/product/i18n/es';
import { en as recentEn } from '@/features/recent/i18n/en';
import { es as recentEs } from '@/features/recent/i18n/es';
import { en as recommendationsEn } from '@/features/recommendations/i18n/en';
import { es as recommendationsEs } from '@/features/recommendations/i18n/es';
import { en as releasesEn } from '@/features/releases/i18n/en';
import { es as releasesEs } from '@/features/releases/i18n/es';
import { en as savedEn } from '@/features/saved/i18n/en';
import { es as savedEs } from '@/features/saved/i18n/es';
import { en as scannerEn } from '@/features/scanner/i18n/en';
import { es as scannerEs } from '@/features/scanner/i18n/es';
import { en as schedulingEn } from '@/features/scheduling/i18n/en';
import { es as schedulingEs } from '@/features/scheduling/i18n/es';
import { en as searchEn } from '@/features/search/i18n/en';
import { es as searchEs } from '@/features/search/i18n/es';
import { en as sizesEn } from '@/features/sizes/i18n/en';
import { es as sizesEs } from '@/features/sizes/i18n/es';

import { en as commonEn } from './common/en';
import { es as commonEs } from './common/es';

/** One namespace per feature, plus `common`. */
export const resources = {
  en: {
    common: commonEn,
    account: accountEn,
    alerts: alertsEn,
    auth: authEn,
    compare: compareEn,
    crash: crashEn,
    deals: dealsEn,
    journal: journalEn,
    onboarding: onboardingEn,
    product: productEn,
    recent: recentEn,
    recommendations: recommendationsEn,
    releases: releasesEn,
    saved: savedEn,
    scanner: scannerEn,
    scheduling: schedulingEn,
    search: searchEn,
    sizes: sizesEn,
  },
  es: {
    common: commonEs,
    account: accountEs,
    alerts: alertsEs,
    auth: authEs,
    compare: compareEs,
    crash: crashEs,
    deals: dealsEs,
    journal: journalEs,
    onboarding: onboardingEs,
    product: productEs,
    recent: recentEs,
    recommendations: recommendationsEs,
    releases: releasesEs,
    saved: savedEs,
    scanner: scannerEs,
    scheduling: schedulingEs,
    search: searchEs,
    sizes: sizesEs,
  },
};
