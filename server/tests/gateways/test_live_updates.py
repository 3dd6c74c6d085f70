from wheeltap.gateways.live_updates import get_channel_name


def test_deployments_on_different_redis_databases_use_different_channels():
    assert get_channel_name("redis://localhost/1") != get_channel_name("redis://localhost/2")
