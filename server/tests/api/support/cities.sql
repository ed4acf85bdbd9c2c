INSERT INTO cities (id, name, region, country_code, latitude, longitude, time_zone, population) VALUES
    (5368361, 'Los Angeles', 'California', 'US', 34.05223, -118.24368, 'America/Los_Angeles', 3898747),
    (5381396, 'Pasadena', 'California', 'US', 34.14778, -118.14452, 'America/Los_Angeles', 142250),
    (1275339, 'Mumbai', 'Maharashtra', 'IN', 19.07283, 72.88261, 'Asia/Kolkata', 12691836),
    (2643743, 'London', 'England', 'GB', 51.50853, -0.12574, 'Europe/London', 8961989),
    (2193733, 'Auckland', 'Auckland', 'NZ', -36.84853, 174.76349, 'Pacific/Auckland', 417910),
    (3448439, 'São Paulo', 'São Paulo', 'BR', -23.5475, -46.63611, 'America/Sao_Paulo', 12400232);
