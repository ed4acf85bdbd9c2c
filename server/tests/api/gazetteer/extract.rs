use setfolk::gazetteer::{BUNDLED_EXTRACT, import_addresses, import_extract};

use super::{ADDRESSES, CITIES, import_rows, search_city_names, search_labels, spawn_gazetteer_server};

#[tokio::test]
async fn bundled_extract_has_cities_postal_localities_and_streets() {
    let (server, account) = spawn_gazetteer_server().await;

    import_extract(&server.pool, &BUNDLED_EXTRACT).await.unwrap();

    for (query, expected_label) in [
        ("Bombay", "Mumbai, Maharashtra, IN"),
        ("los", "Los Angeles, California, US"),
        ("nyc", "New York City, New York, US"),
        ("vancouver bc", "Vancouver, British Columbia, CA"),
        ("90210", "Beverly Hills, CA 90210"),
        ("bandra west", "Bandra West, Mumbai, Maharashtra 400050"),
        ("6007 applegate ln", "6007 Applegate Lane, Louisville, KY 40219"),
    ] {
        assert_eq!(search_labels(&account, query).await[0], expected_label);
    }
}

#[tokio::test]
async fn concurrent_replicas_import_a_version_once() {
    let (server, _account) = spawn_gazetteer_server().await;
    let import = || import_rows(&server.pool, "2", CITIES, ADDRESSES);

    let (first_result, second_result) = tokio::join!(import(), import());

    assert_ne!(first_result.unwrap(), second_result.unwrap());
}

#[tokio::test]
async fn new_version_updates_cities_and_keeps_those_that_it_lacks() {
    let (server, account) = spawn_gazetteer_server().await;

    import_rows(&server.pool, "2", "2867714;Munchen;Bavaria;DE;48.1;11.5;Europe/Berlin;1;\n", "")
        .await
        .unwrap();

    assert_eq!(search_city_names(&account, "mu").await, ["Mumbai", "Munchen"]);
}

#[tokio::test]
async fn new_version_replaces_bundled_addresses_and_keeps_imported_ones() {
    let (server, account) = spawn_gazetteer_server().await;
    let csv = "LON,LAT,NUMBER,STREET\n-95.55,33.66,7,Main Street\n";
    import_addresses(&server.pool, csv.as_bytes(), &mut Vec::new()).await.unwrap();

    import_rows(&server.pool, "2", CITIES, "").await.unwrap();

    assert_eq!(search_labels(&account, "main street").await, ["7 Main Street, Paris"]);
}

#[tokio::test]
async fn failed_import_keeps_the_previous_version() {
    let (server, account) = spawn_gazetteer_server().await;

    import_rows(&server.pool, "2", "", "not a row\n").await.unwrap_err();

    assert_eq!(search_city_names(&account, "bombay").await, ["Mumbai"]);
}
