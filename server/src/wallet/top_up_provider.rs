pub enum TopUpOutcome {
    /// The money has arrived.
    Confirmed,
    /// The user sends the money by following `instructions`, and a moderator confirms its receipt.
    AwaitingTransfer { instructions: String },
}

/// The way money enters a wallet.
pub trait TopUpProvider: Send + Sync {
    fn start_top_up(&self) -> TopUpOutcome;
}

pub struct BankTransferProvider {
    bank_details: String,
}

impl BankTransferProvider {
    pub fn new(bank_details: String) -> Self {
        Self { bank_details }
    }
}

impl TopUpProvider for BankTransferProvider {
    fn start_top_up(&self) -> TopUpOutcome {
        TopUpOutcome::AwaitingTransfer { instructions: self.bank_details.clone() }
    }
}
