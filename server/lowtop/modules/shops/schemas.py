from lowtop.shared.schemas import ApiModel


class ShopSummary(ApiModel):
    slug: str
    name: str
