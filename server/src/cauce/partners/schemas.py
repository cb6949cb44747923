from cauce.schemas import ApiModel


class Chain(ApiModel):
    id: str
    name: str
    min_purchase_cents: int
    max_withdraw_cents: int


class ChainList(ApiModel):
    items: list[Chain]


class PartnerCredentials(ApiModel):
    id: str
    api_key: str
